import { ListRow } from "#components";
import { useDisclosure } from "#hooks";

/**
 * A ListRow that opens the component `sheet` with the remaining props. The sheet
 * is its child, because iOS presents a second modal only from inside the first.
 */
export function AssessmentSheetRow({
  icon,
  title,
  subtitle,
  color,
  sheet: SheetComponent,
  onClose,
  ...sheetProps
}) {
  const { isOpen, open, close } = useDisclosure();

  return (
    <>
      <ListRow {...{ icon, title, subtitle, color }} onPress={open} />
      {isOpen && <SheetComponent {...sheetProps} onClose={onClose ?? close} />}
    </>
  );
}
