import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check-big";
import SquareMinus from "lucide-react-native/icons/square-minus";

import { Card } from "../../cards/Card";
import { IconCircle } from "../../icons/IconCircle";
import { DoctorSummary } from "../DoctorSummary";

/** A doctor as a checkbox. */
export function SelectableDoctorCard({
  doctor,
  isSelected,
  isDisabled,
  onToggle,
}) {
  const uncheckedIcon = isDisabled ? SquareMinus : Square;

  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      outline={isSelected ? "primary" : undefined}
      onPress={() => onToggle(doctor)}
    >
      <DoctorSummary
        doctor={doctor}
        leading={
          <IconCircle
            icon={isSelected ? SquareCheck : uncheckedIcon}
            tone={isSelected ? "primary" : "neutral"}
          />
        }
      />
    </Card>
  );
}
