// The device's own text-to-speech. No text leaves the device.

export interface Voice {
  id: string;
  /** BCP 47. */
  language: string;
}

export interface Speech {
  /** Only voices that work with no network, the best first. */
  voices(): Promise<Voice[]>;
  /** Resolves when the text has been said or the signal has stopped it. Rejects if the voice fails. */
  say(text: string, voice: Voice, speed: number, signal: AbortSignal): Promise<void>;
}

/** Android still names some languages by their withdrawn codes. */
const SAME_AS: Record<string, string> = { in: 'id', no: 'nb', cmn: 'zh' };

function baseOf(language: string): string {
  const base = language.split(/[-_]/)[0]!.toLowerCase();
  return SAME_AS[base] ?? base;
}

/** Never an Arabic one: no synthetic voice speaks Arabic. */
export const voiceFor = (voices: Voice[], language: string) =>
  voices.find((voice) => baseOf(voice.language) === baseOf(language) && baseOf(language) !== 'ar');
