import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { recipeImages } from '../../assets/images/recipes';
import { palette } from '../../constants/palette';

interface Props extends ViewProps {
  imageAsset: string;
}

/** A recipe's illustration, cropped to the size that `style` gives. `children` overlay it. */
export function RecipeImage({ imageAsset, style, children, ...props }: Props) {
  return (
    <View {...props} style={[styles.frame, style]}>
      <Image
        aria-hidden
        source={recipeImages[imageAsset]}
        fadeDuration={0}
        style={styles.image}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.pictureTile },
  // A bundled image keeps its intrinsic size unless both dimensions are set.
  image: { position: 'absolute', width: '100%', height: '100%' },
});
