import { type ReactElement, useState } from 'react';

interface TextFormProps {
  label: string;
  submitLabel: string;
  autoFocus?: boolean;
  /** Resolves to false to keep the text in the field. */
  onSubmit(text: string): Promise<boolean>;
}

export function TextForm({ label, submitLabel, autoFocus, onSubmit }: TextFormProps): ReactElement {
  const [text, setText] = useState('');

  async function submitText(): Promise<void> {
    setText('');
    if (!(await onSubmit(text))) setText(text);
  }

  return (
    <form
      className="panel-row text-form"
      onSubmit={(event) => {
        event.preventDefault();
        void submitText();
      }}
    >
      <input
        className="panel-input"
        autoFocus={autoFocus}
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button type="submit" className="panel-button" disabled={!text.trim()}>
        {submitLabel}
      </button>
    </form>
  );
}
