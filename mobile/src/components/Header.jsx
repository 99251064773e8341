import { mdiArrowLeft } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** A tab's large title, or a pushed screen's title with its back button. */
export function Header({ title, subtitle, trailing, onNavy }) {
  const navigation = useNavigation();
  const isTab = navigation.getState().type === 'tab';
  return (
    <Row>
      {!isTab && (
        <IconButton
          label="Back"
          icon={mdiArrowLeft}
          tone={onNavy ? 'glass' : undefined}
          onPress={navigation.goBack}
        />
      )}
      <Column grow>
        <Text
          heading
          variant={isTab ? 'display' : 'title'}
          color={onNavy ? 'onNavy' : 'ink'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="small"
            color={onNavy ? 'onNavyMuted' : 'muted'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
