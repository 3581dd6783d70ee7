/** Small texts that outlast the app. A write is whole or absent. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Calls back when another browser tab may have changed the key. */
  onChangeElsewhere(key: string, listener: () => void): void;
}
