// A stand-in for expo-speech's native module, with the habits found in its Kotlin and Swift.
import { EventEmitter } from 'node:events';

const SAYING_MS = 2000;
const events = new EventEmitter();
const tell = (event: string, id: string) => events.emit(`Exponent.speaking${event}`, { id });
let current: { id: string; timer: ReturnType<typeof setTimeout> } | null = null;

const nativeSpeech = {
  saying: null as string | null,
  lastOptions: null,
  /** iOS sends no event at all when it refuses a voice. */
  habit: null as 'neverStarts' | 'neverReportsEnd' | 'fails' | null,
  reset: () => void (nativeSpeech.habit = nativeSpeech.lastOptions = null),

  addListener: events.addListener.bind(events),
  removeAllListeners: events.removeAllListeners.bind(events),
  listenerCount: events.listenerCount.bind(events),
  getVoices: async () => [
    { identifier: 'en-us-x-sfg-network', language: 'en-US', quality: 'Enhanced' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US', quality: 'Default' },
  ],
  isSpeaking: async () => current !== null,
  async speak(id, text, options) {
    if (current) throw new Error('The text would wait behind another');
    nativeSpeech.lastOptions = options;
    if (nativeSpeech.habit === 'neverStarts') return;
    if (nativeSpeech.habit === 'fails') return void tell('Error', id);
    nativeSpeech.saying = text;
    const timer = setTimeout(() => {
      current = nativeSpeech.saying = null;
      if (nativeSpeech.habit !== 'neverReportsEnd') tell('Done', id);
    }, SAYING_MS / options.rate);
    current = { id, timer };
    tell('Started', id);
  },
  async stop() {
    if (!current) return;
    const { id, timer } = current;
    clearTimeout(timer);
    current = nativeSpeech.saying = null;
    tell('Stopped', id);
  },
};

export default nativeSpeech;
