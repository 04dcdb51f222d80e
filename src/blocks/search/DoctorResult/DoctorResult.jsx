import { DoctorCard, SelectableDoctorCard } from "#components";

import { useDoctorActions } from "../DoctorActionsProvider";

/** A doctor's card, which is a checkbox while `selection` is active. */
export function DoctorResult({ doctor, selection }) {
  const { openDoctor, requestDoctors } = useDoctorActions();

  return selection?.isActive ? (
    <SelectableDoctorCard
      doctor={doctor}
      isSelected={selection.isSelected(doctor)}
      isDisabled={!selection.canToggle(doctor)}
      onToggle={selection.toggleDoctor}
    />
  ) : (
    <DoctorCard
      doctor={doctor}
      onPress={openDoctor}
      onRequest={requestDoctors}
    />
  );
}
