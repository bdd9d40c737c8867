import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';

import { App } from '@/App';
import { openDatabase } from '@/db/openDatabase';
import { systemClock } from '@/services/clock/Clock';
import type { Services } from '@/services/Services';
import { deviceSpeechService } from '@/services/speech/deviceSpeechService';

const services: Services = {
  openDatabase,
  keyValueStore: createMMKV(),
  clock: systemClock,
  speechService: deviceSpeechService,
};

registerRootComponent(() => <App services={services} />);
