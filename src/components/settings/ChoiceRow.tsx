import { useState } from 'react';

import { Column, type IconName, ListRow, OptionCard, Sheet } from '@/components/ui';

interface ChoiceRowProps<Option extends string> {
  icon: IconName;
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option;
  onChange(value: Option): void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Option extends string>({
  icon,
  title,
  options,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Option>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={title} description={labels[value]} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Column role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <OptionCard
              key={option}
              role="radio"
              title={labels[option]}
              selected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
