// Types of geodata/index.js, which `npm run build:geodata` generates.
import type { Geodata } from '../types/location.types';

export declare const geodata: Geodata;
