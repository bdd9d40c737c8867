import { useEffect, useMemo } from 'react';

import { createVoice, type Voice } from '@/services/speech/createVoice';

import { useDependencies } from '../useAppRuntime';

/** Returns the device's voice, which stops when the component unmounts. */
export function useVoice(onSpeakingChange: (isSpeaking: boolean) => void): Voice {
  const { speechService } = useDependencies();
  const voice = useMemo(() => createVoice(speechService, onSpeakingChange), [speechService, onSpeakingChange]);
  useEffect(() => voice.dispose, [voice]);
  return voice;
}
