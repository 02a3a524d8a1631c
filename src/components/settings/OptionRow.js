import { useState } from 'react';

import { BottomSheet } from '../common/BottomSheet';
import { ListGroup } from '../common/ListGroup';
import { RadioRow } from '../common/RadioRow';
import { SettingsRow } from './SettingsRow';

/** A setting whose `options` (`{ value, label, description? }`) open in a sheet. */
export const OptionRow = ({
  icon,
  title,
  description,
  options,
  value,
  onChange,
}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectOption = option => {
    setIsSheetVisible(false);
    if (option.value !== value) {
      onChange(option.value);
    }
  };

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        description={description}
      >
        <ListGroup role="radiogroup">
          {options.map(option => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
};
