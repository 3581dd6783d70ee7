// What a thread of the pool can be asked to do.
import { decodeFrames } from '../media/mp3/decode';
import type { Frames } from './acoustics/Frames';
import { scoreSound } from './acoustics/scoreSound';
import type { Block } from './blocks';
import { hear } from './hear';
import type { Expectation } from './Hearing';

export const score = async (block: Block) => scoreSound(await decodeFrames(block.bytes), block);

export const search = ({ frames, expected }: { frames: Frames; expected?: Expectation }) =>
  hear(frames, expected);
