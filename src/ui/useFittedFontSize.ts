import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/**
 * Returns the largest font size, up to the variant's, at which text of `widthInEm` (see
 * `estimateTextWidth`) fits the view that receives `onLayout`. That view's width must not depend
 * on the returned size. Unlike `adjustsFontSizeToFit`, this also serves inputs and mixed sizes.
 */
export function useFittedFontSize(variant: TextVariant, widthInEm: number) {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const { size, maxScale } = TEXT_VARIANTS[variant];
  const maxFontSize = size * Math.min(fontScale, maxScale);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setAvailableWidth(nativeEvent.layout.width);
    }
  }

  return {
    fittedFontSize: Math.min(maxFontSize, availableWidth / widthInEm),
    maxFontSize,
    availableWidth,
    onLayout,
  };
}
