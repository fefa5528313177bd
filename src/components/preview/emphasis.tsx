import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS } from '@/constants/typography';

interface FontFace {
  isBold?: boolean;
  isItalic?: boolean;
}

const FontFaceContext = createContext<FontFace>({});

function getFontFamily({ isBold, isItalic }: FontFace): string {
  if (isBold && isItalic) return FONTS.boldItalic;
  return isBold ? FONTS.bold : FONTS.italic;
}

/** Each face is its own font family, so nested bold and italic have to be combined explicitly. */
export function Emphasis({ isBold, isItalic, children }: PropsWithChildren<FontFace>): ReactNode {
  const outerFace = use(FontFaceContext);
  const face = { isBold: isBold ?? outerFace.isBold, isItalic: isItalic ?? outerFace.isItalic };
  return (
    <FontFaceContext value={face}>
      <Text style={{ fontFamily: getFontFamily(face) }}>{children}</Text>
    </FontFaceContext>
  );
}
