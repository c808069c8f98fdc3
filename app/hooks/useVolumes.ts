import { createContext, useContext } from 'react';
import type { Volume } from '../../domain/volume';

export const VolumesContext = createContext<Volume[]>([]);

/** The mounted volumes, internal storage first. */
export const useVolumes = () => useContext(VolumesContext);
