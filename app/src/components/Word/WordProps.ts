/** Not `transparent`, whose number is zero: a phone may take that for no colour at all. */
export const INVISIBLE = '#ffffff00';

export interface WordProps {
  /** One word with its signs. */
  text: string;
  color?: string;
  /** Hides the word, keeping its room, under a mark of this colour. */
  cover?: string;
  testID?: string;
  onPress?(): void;
  /** A word that can be pressed takes the long press from the view round it, on a phone. */
  onLongPress?(): void;
}
