import { useState, type ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services';
import { SystemDialog } from './SystemDialog';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onSelect, onCancel } = props;
  const [localDate, setLocalDate] = useState(value);
  return (
    <SystemDialog title={title} onCancel={onCancel}>
      <form action={() => onSelect(localDate)}>
        <input
          type="date"
          aria-label="Date"
          required
          value={localDate}
          min={minimumDate}
          max={maximumDate}
          onChange={(event) => setLocalDate(event.target.value)}
        />
        <button type="submit">Done</button>
      </form>
      <button onClick={onCancel}>Cancel</button>
    </SystemDialog>
  );
}
