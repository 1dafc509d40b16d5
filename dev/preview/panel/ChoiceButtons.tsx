import { useState } from 'react';

interface ChoiceButtonsProps<Option extends string> {
  /** The first option is selected at the start. */
  options: readonly Option[];
  onSelect: (option: Option) => unknown;
}

export function ChoiceButtons<Option extends string>({ options, onSelect }: ChoiceButtonsProps<Option>) {
  const [selectedOption, setSelectedOption] = useState(options[0]);

  function selectOption(option: Option) {
    setSelectedOption(option);
    onSelect(option);
  }

  return options.map(option => (
    <button key={option} aria-pressed={option === selectedOption} onClick={() => selectOption(option)}>
      {option}
    </button>
  ));
}
