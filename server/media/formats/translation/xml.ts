// Tanzil's XML.
import { XMLParser } from 'fast-xml-parser';
import { OperatorError } from '../../../OperatorError';
import type { Row } from './rows';

interface TanzilXml {
  quran?: { sura?: { index?: string; aya?: { index?: string; text?: string }[] }[] };
}

export function readXml(xml: string): Row[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
    isArray: (name) => name === 'sura' || name === 'aya',
  });
  let surahs;
  try {
    surahs = (parser.parse(xml) as TanzilXml).quran?.sura;
  } catch (error) {
    throw new OperatorError(`its XML cannot be read (${(error as Error).message})`);
  }
  if (!surahs) throw new OperatorError('its XML has no <quran> of <sura> elements');
  return surahs.flatMap(({ index: surah, aya = [] }) =>
    aya.map(({ index: ayah, text }) => {
      if (typeof text !== 'string')
        throw new OperatorError(`${surah}:${ayah} has no text attribute`);
      return { surah: Number(surah), ayah: Number(ayah), text };
    }),
  );
}
