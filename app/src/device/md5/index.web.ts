import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

export const md5Of = async (bytes: Uint8Array) => bytesToHex(md5(bytes));
