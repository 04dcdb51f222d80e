import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, PagedList } from "#components";
import {
  useDevicesQuery,
  useDisclosure,
  useRevokeDeviceMutation,
  useRevokeOtherDevicesMutation,
} from "#hooks";
import { getPageItems } from "#utils";

import { DeviceCard } from "./DeviceCard";

export function DeviceList() {
  const { t } = useTranslation("accounts");
  const query = useDevicesQuery();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const revokeOthersSheet = useDisclosure();
  const revokeDevice = useRevokeDeviceMutation();
  const revokeOthers = useRevokeOtherDevicesMutation();

  const formatName = ({ isBrowser, name }) =>
    t(isBrowser ? "devices.browser" : "devices.app", {
      name: name ?? t("devices.unknownName"),
    });

  return (
    <>
      <PagedList
        query={query}
        renderItem={(device) => (
          <DeviceCard
            device={device}
            name={formatName(device)}
            onRevoke={() => setSelectedDevice(device)}
          />
        )}
        footer={
          getPageItems(query.data).length > 1 && (
            <Button
              variant="dangerOutline"
              label={t("devices.revokeOthers")}
              onPress={revokeOthersSheet.open}
            />
          )
        }
      />
      {selectedDevice && (
        <ConfirmSheet
          isDestructive
          title={t("devices.revokeTitle")}
          description={t("devices.revokeDescription", {
            name: formatName(selectedDevice),
          })}
          confirmLabel={t("signOut")}
          onConfirm={() => revokeDevice.mutateAsync(selectedDevice.id)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
      <ConfirmSheet
        isDestructive
        title={t("devices.revokeOthersTitle")}
        description={t("devices.revokeOthersDescription")}
        confirmLabel={t("signOut")}
        onConfirm={revokeOthers.mutateAsync}
        {...revokeOthersSheet.sheetProps}
      />
    </>
  );
}
