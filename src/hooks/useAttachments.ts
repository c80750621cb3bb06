import type { Note, Photo } from '../types/property.types';
import { useNotebook } from './useAppContext';

// A selector must return a stable value.
const NO_NOTES: Note[] = [];
const NO_PHOTOS: Photo[] = [];

/** Newest first. */
export function useNotes(propertyId: string): Note[] {
  return useNotebook((state) => state.notes[propertyId] ?? NO_NOTES);
}

/** Oldest first; the first is the cover. */
export function usePhotos(propertyId: string): Photo[] {
  return useNotebook((state) => state.photos[propertyId] ?? NO_PHOTOS);
}
