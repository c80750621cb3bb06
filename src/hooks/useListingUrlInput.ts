import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { MAX_PASTED_TEXT_LENGTH } from '../config/limits';
import { extractListingUrl, parseListingUrl, type ListingUrlIssue } from '../domain/listing/listingUrl';
import { useServices } from './useAppContext';
import { useRunAction } from './useRunAction';

interface InputState {
  text: string;
  isFromClipboard: boolean;
  issue: ListingUrlIssue | null;
}

interface ListingUrlInput extends InputState {
  setText: (text: string) => void;
  pasteText: () => Promise<boolean>;
  /** Returns the listing's URL, or `null` after setting `issue`. */
  validateText: () => string | null;
}

/** Starts with the clipboard's listing URL. Any other clipboard content is shown only on request. */
export function useListingUrlInput(): ListingUrlInput {
  const { clipboard } = useServices();
  const runAction = useRunAction();
  const [state, setState] = useState<InputState>({ text: '', isFromClipboard: false, issue: null });

  useEffect(() => {
    function prefillText(clipboardText: string): void {
      const text = extractListingUrl(clipboardText);
      if (text === null) return;
      setState((current) => (current.text === '' ? { text, isFromClipboard: true, issue: null } : current));
    }
    // An unreadable clipboard only means that there is nothing to pre-fill.
    clipboard.readText().then(prefillText, noop);
  }, [clipboard]);

  function setText(text: string): void {
    setState({ text, isFromClipboard: false, issue: null });
  }

  function validateText(text: string): string | null {
    const result = parseListingUrl(text);
    const listingUrl = result.kind === 'listing' ? result.listingUrl : null;
    setState({
      text: listingUrl ?? text.slice(0, MAX_PASTED_TEXT_LENGTH),
      isFromClipboard: false,
      issue: result.kind === 'listing' ? null : result.kind,
    });
    return listingUrl;
  }

  return {
    ...state,
    setText,
    pasteText: () => runAction(async () => validateText(await clipboard.readText())),
    validateText: () => validateText(state.text),
  };
}
