import type { LocalDate } from '@/types/common';

import type { Dependencies } from '../Dependencies';

export function shareSummaryImage(dependencies: Dependencies, weekStart: LocalDate, pngBase64: string): Promise<void> {
  return dependencies.fileService.shareFile({
    name: `sorrel-week-${weekStart}.png`,
    mimeType: 'image/png',
    encoding: 'base64',
    content: pngBase64,
  });
}
