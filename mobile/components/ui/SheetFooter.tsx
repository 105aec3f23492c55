import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

/** The library takes the footer as a component type, so its content arrives by context. */
export const SheetFooterContext = createContext<ReactNode>(null);

export default function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(SheetFooterContext)}</BottomSheetFooter>;
}
