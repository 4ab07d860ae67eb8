import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/platform/common/useFormatters';
import { useToday } from '../../stores/platform/common/clockStore';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { ListGroup, ListRow } from './List';

/** A labelled row that opens the date or time picker. */
export function DateTimeField(props: Omit<DateTimeInputProps, 'children'>): ReactElement {
  const { formatDay, formatDate } = useFormatters();
  const today = useToday();
  const isDate = props.mode === 'date';
  return (
    <DateTimeInput {...props}>
      <ListGroup>
        <ListRow
          icon={isDate ? 'calendar-outline' : 'time-outline'}
          title={props.label}
          value={
            isDate ? formatDay(props.value, today) : formatDate(`${today}T${props.value}`, 'LT')
          }
        />
      </ListGroup>
    </DateTimeInput>
  );
}
