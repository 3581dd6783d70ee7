/** Small values that must not leave the device. Keys are letters, digits, "." and "-". */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
