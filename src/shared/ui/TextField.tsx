import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { withoutBrokenCharacters } from '@/shared/domain/typedText';
import { radius, space, textSizes } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { countCharacters } from '@stillgrass/contract/limits';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'onBlur'
> & {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Shows a counter, and an error past it. Nothing is cut, so the form must refuse to save. */
  limit?: number;
  error?: string | null;
};

/** A longer paste is turned away whole. It would stall the field, and Android can't read back a draft of megabytes. */
const LONGEST_TAKEN = 10_000;

/** The label stands above the field, since Paper's floating one does not mirror. */
export function TextField({ label, limit, error, onChangeText, ...input }: Props) {
  const { t } = useTranslation();
  const { colors, direction, textStyle, textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight = 0 } = textStyle('body');
  // Paper fixes the field's height, so the phone's own text size has to be allowed for here.
  const maxFontScale = textSizes.largest / textScale;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const [turnedAway, setTurnedAway] = useState(0);
  const used = countCharacters(input.value);
  const excess = Math.max(used, turnedAway) - (limit ?? LONGEST_TAKEN);
  const problem = excess > 0 ? t('common.field.tooLong', { count: excess }) : error;
  useAnnouncement(problem);

  function take(text: string) {
    const length = countCharacters(text);
    setTurnedAway(length > LONGEST_TAKEN ? length : 0);
    if (length <= LONGEST_TAKEN) onChangeText(withoutBrokenCharacters(text));
  }

  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        {limit !== undefined && (
          <Text variant="caption" muted>
            {t('common.field.counter', { used, limit })}
          </Text>
        )}
      </Row>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        maxFontSizeMultiplier={maxFontScale}
        error={Boolean(problem)}
        outlineStyle={{ borderRadius: radius.md }}
        style={{ fontSize, textAlign: direction === 'rtl' ? 'right' : 'left', backgroundColor: colors.card }}
        contentStyle={{
          fontFamily,
          minHeight: lineHeight * fontScale * (input.multiline ? 3 : 1) + space.xxl,
          paddingTop: space.md,
          paddingBottom: space.md,
        }}
        onChangeText={take}
        {...input}
      />
      {problem ? (
        <Text role="alert" variant="captionStrong" color={colors.tone.very_high.ink}>
          {problem}
        </Text>
      ) : null}
    </Stack>
  );
}
