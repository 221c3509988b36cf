import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Tappable } from '../Tappable';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

export function ToolLink({ icon, title, detail, onPress }: Props) {
  const largeText = useLargeText();
  return (
    <Tappable
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[surfaces.card, arrange.row, styles.link]}
    >
      {!largeText && <IconDisc name={icon} size={48} />}
      <View style={[arrange.fill, styles.words]}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="small" colour="secondary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} colour="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.md, padding: 14 },
  words: { gap: 2 },
});
