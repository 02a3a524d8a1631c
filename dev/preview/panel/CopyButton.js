import { useState } from 'react';

export const CopyButton = ({ text }) => {
  const [isCopied, setIsCopied] = useState(false);

  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  };

  return (
    <button
      aria-label={`Copy ${text}`}
      onClick={copyText}
      onBlur={() => setIsCopied(false)}
    >
      {isCopied ? 'Copied' : 'Copy'}
    </button>
  );
};
