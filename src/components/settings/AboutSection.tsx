import Constants from 'expo-constants';
import { router } from 'expo-router';

import { ListGroup, ListRow, Text } from '@/components/ui';

export function AboutSection() {
  return (
    <>
      <ListGroup title="About">
        <ListRow icon="shield-check-outline" title="Safety notice" onPress={() => router.navigate('/safety')} />
        <ListRow icon="file-document-outline" title="Terms of use" onPress={() => router.navigate('/terms')} />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Sorrel {Constants.expoConfig?.version}
      </Text>
    </>
  );
}
