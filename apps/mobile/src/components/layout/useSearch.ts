import { useEffect, useState } from "react";

const debounceDelayMs = 250;

export type Search = {
  /** What the search box shows. */
  text: string;
  setText: (text: string) => void;
  /** The trimmed text after a pause in typing, or undefined when blank. Send this to the server. */
  query: string | undefined;
};

export function useSearch(initialText = ""): Search {
  const [text, setText] = useState(initialText);
  const [settledText, setSettledText] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), debounceDelayMs);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, query: (text && settledText.trim()) || undefined };
}
