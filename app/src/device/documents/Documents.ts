/** JSON files that pass between the app and the listener. Make one call at a time. */
export interface Documents {
  /** Opens the share sheet, or starts a download. Neither tells whether the file was kept. */
  handOver(name: string, text: string): Promise<void>;
  /** The text of the file that the listener picks; null if they pick none. */
  pick(maxBytes: number): Promise<string | null>;
}
