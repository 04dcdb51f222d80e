import { useState } from "react";

import { MAX_SELECTED_DOCTORS, canRequestDoctor } from "#utils";

/** The selection mode of a list of `doctors`. It holds only listed doctors. */
export function useDoctorSelection(doctors) {
  const [selectedIds, setSelectedIds] = useState(null);

  const selectedDoctors = doctors.filter(
    (doctor) =>
      selectedIds?.includes(doctor.doctorId) && canRequestDoctor(doctor)
  );
  const isSelected = (doctor) => selectedDoctors.includes(doctor);
  const isFull = selectedDoctors.length >= MAX_SELECTED_DOCTORS;

  function toggleDoctor(doctor) {
    const nextDoctors = isSelected(doctor)
      ? selectedDoctors.filter((other) => other !== doctor)
      : [...selectedDoctors, doctor];
    setSelectedIds(nextDoctors.map(({ doctorId }) => doctorId));
  }

  return {
    isActive: selectedIds !== null && doctors.length > 1,
    selectedDoctors,
    isSelected,
    canToggle: (doctor) =>
      isSelected(doctor) || (!isFull && canRequestDoctor(doctor)),
    toggleDoctor,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
  };
}
