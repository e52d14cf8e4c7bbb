import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DatePicker, DatePickerProps } from '@/lib/services/AppServices';
import { createThemedStyles, radius, sizes } from '@/theme';

/** A week that starts on a Monday, for the column headings. */
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => `2024-01-0${index + 1}`);

const labelsByLanguage = {
  en: { previousMonth: 'Previous month', nextMonth: 'Next month' },
  tr: { previousMonth: 'Önceki ay', nextMonth: 'Sonraki ay' },
};

/** `month` is `YYYY-MM`. */
function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

function listDates(month: string): string[] {
  const dayCount = new Date(Date.parse(`${addMonths(month, 1)}-01`) - 1).getUTCDate();
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${`${index + 1}`.padStart(2, '0')}`,
  );
}

function Calendar({ value, minDate, maxDate, language, onChange }: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(value.slice(0, 7));
  const blankCellCount = (new Date(`${month}-01`).getUTCDay() + 6) % 7;
  const formatDate = (date: string, options: Intl.DateTimeFormatOptions) =>
    new Date(date).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
      ...options,
      timeZone: 'UTC',
    });

  const renderDate = (date: string) => {
    const isDisabled = date < minDate || date > maxDate;
    return (
      <View key={date} style={styles.cell}>
        <Touchable
          aria-label={formatDate(date, { dateStyle: 'long' })}
          disabled={isDisabled}
          onPress={() => onChange(date)}
          style={[styles.day, date === value && styles.selected, isDisabled && styles.disabled]}
        >
          <Text color={date === value ? 'onBrand' : 'text'}>{Number(date.slice(8))}</Text>
        </Touchable>
      </View>
    );
  };

  return (
    <Column gap="sm" style={styles.calendar}>
      <Row>
        <Text variant="bodyStrong" style={styles.month}>
          {formatDate(`${month}-01`, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={labelsByLanguage[language].previousMonth}
          disabled={month <= minDate.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={labelsByLanguage[language].nextMonth}
          disabled={month >= maxDate.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row wrap>
        {WEEKDAY_DATES.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, { weekday: 'short' })}
          </Text>
        ))}
        {WEEKDAY_DATES.slice(0, blankCellCount).map((date) => (
          <View key={`blank-${date}`} style={styles.cell} />
        ))}
        {listDates(month).map(renderDate)}
      </Row>
    </Column>
  );
}

/** A month grid like the inline calendar of iOS. */
export const fakeDatePicker: DatePicker = { isDialog: false, View: Calendar };

const useStyles = createThemedStyles((colors) => ({
  calendar: { alignSelf: 'stretch' },
  month: { flex: 1 },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
