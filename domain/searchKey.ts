import { deburr } from 'es-toolkit';

/** Folds letter case, accents and spacing, so that "cafe" finds "CAFÉ" however it was typed. */
export const searchKeyOf = (text: string) =>
  // Upper case has one form of ß and of Greek sigma; lower case has two.
  deburr(text.normalize('NFKD')).toUpperCase().replace(/\s+/g, ' ');
