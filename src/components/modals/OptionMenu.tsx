import type { ReactNode } from 'react';
import { Button, Icon, type IconName, ListGroup, ListRow } from '../common';
import { SheetHeading } from './SheetHeading';

interface MenuOption<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
}

export interface Menu<Value> {
  title: string;
  options: readonly MenuOption<Value>[];
  selectedValue?: Value;
}

interface OptionMenuProps<Value> extends Menu<Value> {
  onAnswer: (value: Value | null) => void;
}

export function OptionMenu<Value>({
  title,
  options,
  selectedValue,
  onAnswer,
}: OptionMenuProps<Value>): ReactNode {
  return (
    <>
      <SheetHeading variant="heading" isCentered>
        {title}
      </SheetHeading>
      <ListGroup>
        {options.map(({ value, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => onAnswer(value)}
            accessory={value === selectedValue ? <Icon name="check" /> : null}
          />
        ))}
      </ListGroup>
      <Button label="Cancel" variant="text" onPress={() => onAnswer(null)} />
    </>
  );
}
