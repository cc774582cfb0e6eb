import { moveRangeEnd, type DateRange } from '@sitelog/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const RANGE_ENDS = ['fromDate', 'toDate'] as const;

interface DateRangeSheetProps {
  range: DateRange;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const [openEnd, setOpenEnd] = useState<keyof DateRange | null>(null);

  return (
    <Sheet
      title={t('report.period.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ListGroup>
        {RANGE_ENDS.map((end) => (
          <ListRow
            key={end}
            title={t(`report.period.${end}`)}
            value={formatDate(range[end])}
            onPress={() => setOpenEnd(end)}
          />
        ))}
      </ListGroup>
      {openEnd && (
        <DatePicker
          title={t(`report.period.${openEnd}`)}
          value={range[openEnd]}
          onCancel={() => setOpenEnd(null)}
          onSelect={(date) => {
            onChange(moveRangeEnd(range, openEnd, date));
            setOpenEnd(null);
          }}
        />
      )}
    </Sheet>
  );
}
