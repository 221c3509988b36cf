import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { foodImages } from '../../assets/images/foods';
import { radius } from '../../constants/layout';
import { palette } from '../../constants/palette';

interface Props {
  picture: string;
  size?: number;
}

export function FoodEmoji({ picture, size = 20 }: Props) {
  return (
    <Image
      aria-hidden
      source={foodImages[picture]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

/** A food's emoji on a pale tile. */
export const FoodPicture = memo(function FoodPicture({
  picture,
  size = 44,
}: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <FoodEmoji picture={picture} size={Math.round(size * 0.66)} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.pictureTile,
  },
});
