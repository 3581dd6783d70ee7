// A translation read by the browser's voice. The voices here are a stand-in that follows the Web
// Speech specification: they load late, and a remote one is listed first.
import { expect, test } from '@playwright/test';
import { firstHeard, hzOf, listenTo } from './support/ear';
import { choose, openApp, playPause } from './support/listening';
import { startServer } from './support/server';
import { press, showEditions } from './support/steps';

const VOICES = `
  const voices = [
    { voiceURI: 'remote', lang: 'tr-TR', localService: false, default: true },
    { voiceURI: 'local', lang: 'tr-TR', localService: true, default: false },
  ];
  window.said = [];
  window.SpeechSynthesisUtterance = class {};
  let current, loaded;
  const finish = (event) => {
    const utterance = current;
    current = null;
    clearTimeout(utterance?.timer);
    utterance?.[event]({});
  };
  Object.defineProperty(window, 'speechSynthesis', { value: {
    get speaking() { return Boolean(current); },
    getVoices() {
      if (!loaded) setTimeout(() => ((loaded = true), this.onvoiceschanged()), 300);
      return loaded ? voices : [];
    },
    cancel: () => finish('onerror'),
    speak(utterance) {
      current = utterance;
      said.push({ text: utterance.text, voice: utterance.voice.voiceURI, row: highlightedRow() });
      utterance.onstart({});
      utterance.timer = setTimeout(() => finish('onend'), 1500);
    },
  } });`;

let server;
test.beforeAll(async () => void (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());

test('Both plays 1:1, its Turkish meaning from a local voice, then 1:2', async ({ page }) => {
  await page.addInitScript(VOICES);
  await listenTo(page);
  await openApp(page, `${server.url}/read/1/1`);
  await press(page, 'Translations');
  await showEditions(page, 'tr.diyanet');
  await press(page, 'Back');
  await press(page, 'Listening options');
  await choose(page, 'Listen to', 'Both');
  await press(page, /Translation audio/);
  await expect(page.getByTestId('audio-edition-en.sahih')).toContainText('No voice installed');
  await page.getByTestId('audio-edition-tr.diyanet').getByText('Synthetic voice').click();
  await press(page, 'Back');
  await press(page, 'Back');
  await playPause(page);

  const [first, second] = await firstHeard(page, 2);
  expect([first.hz, second.hz]).toEqual(
    ['1:1', '1:2'].map((name) => expect.closeTo(hzOf(name), -1.5)),
  );
  expect(second.afterMs).toBeGreaterThan(1400);
  expect((await page.evaluate('said'))[0]).toEqual({
    text: expect.stringMatching(/^Rahman ve Rahim/i),
    voice: 'local',
    row: 'ayah-1-1',
  });
});
