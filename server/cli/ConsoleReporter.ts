// An import's progress: one line that rewrites itself in a terminal, occasional lines in a log.
import type { Reporter } from '../media/importer/ImportContext';

const { stdout } = process;
const PROGRESS_EVERY_MS = stdout.isTTY ? 100 : 5000;
/** A wrong address can refuse every one of 6,236 files. */
const REFUSALS_SHOWN = 20;

/** Names from library files and archives must not drive the terminal. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

export class ConsoleReporter implements Reporter {
  refusals = 0;
  private subject = '';
  private refusalsBefore = 0;
  private progressAt = 0;

  begin(subject: string): void {
    this.subject = subject;
    this.refusalsBefore = this.refusals;
    this.progressAt = Date.now();
    this.print(console.log, subject);
  }

  say = (line: string) => this.print(console.log, `  ${line}`);

  progress(done: number, total: number): void {
    if (Date.now() - this.progressAt < PROGRESS_EVERY_MS) return;
    this.progressAt = Date.now();
    const line = `  ${Math.floor(done)} of ${total} files (${Math.floor((100 * done) / total)}%)`;
    stdout.write(stdout.isTTY ? `\r${line}` : `${line}\n`);
  }

  refuse(cause: string): void {
    const count = ++this.refusals - this.refusalsBefore;
    if (count <= REFUSALS_SHOWN) this.print(console.error, `  Refused ${this.subject}: ${cause}.`);
    if (count === REFUSALS_SHOWN + 1) this.print(console.error, '  More were refused.');
  }

  private print(log: (line: string) => void, line: string): void {
    if (stdout.isTTY) stdout.write('\r\x1b[K');
    log(printable(line));
  }
}
