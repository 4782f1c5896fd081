import { App } from "@commonkeep/app/src/App";
import { ChoiceChips } from "@commonkeep/app/src/components/ui/ChoiceChips";
import { Icon } from "@commonkeep/app/src/components/ui/Icon";
import { ListRow } from "@commonkeep/app/src/components/ui/ListRow";
import { Sheet } from "@commonkeep/app/src/components/ui/Sheet";
import { Touchable } from "@commonkeep/app/src/components/ui/Touchable";
import type { AppServices } from "@commonkeep/app/src/services/types";
import { showErrorToast } from "@commonkeep/app/src/stores/overlayStore";
import { createStyles } from "@commonkeep/app/src/theme/useTheme";
import { signInWithEmailAndPassword } from "firebase/auth";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { TEST_LOGINS, TEST_PASSWORD } from "../logins";
import { FAKE_SERVICES_PATH, type FakeServiceModes } from "../settings";

interface DevAppProps {
  services: AppServices;
  /** The Firestore emulator's REST endpoint. */
  documentsUrl: string;
}

/** The emulator's documented token for requests that bypass the rules. */
const OWNER_HEADERS = { authorization: "Bearer owner", "content-type": "application/json" };

function useFakeServiceModes(documentsUrl: string) {
  const url = `${documentsUrl}/${FAKE_SERVICES_PATH}`;
  const [modes, setModes] = useState<FakeServiceModes>({});

  useEffect(() => {
    fetch(url, { headers: OWNER_HEADERS })
      .then(
        (response) =>
          response.json() as Promise<{ fields?: Record<string, { stringValue: string }> }>,
      )
      .then(({ fields = {} }) =>
        setModes(
          Object.fromEntries(
            Object.entries(fields).map(([name, field]) => [name, field.stringValue]),
          ),
        ),
      )
      .catch(showErrorToast);
  }, [url]);

  function setMode(name: keyof FakeServiceModes, mode: string) {
    const body = JSON.stringify({ fields: { [name]: { stringValue: mode } } });
    fetch(`${url}?updateMask.fieldPaths=${name}`, { method: "PATCH", headers: OWNER_HEADERS, body })
      .then(() => setModes({ ...modes, [name]: mode }))
      .catch(showErrorToast);
  }

  return { modes, setMode };
}

function DevMenu({ services, documentsUrl, onClose }: DevAppProps & { onClose(): void }) {
  const { modes, setMode } = useFakeServiceModes(documentsUrl);

  function switchLogin(email: string) {
    onClose();
    signInWithEmailAndPassword(services.firebase.auth, email, TEST_PASSWORD).catch(showErrorToast);
  }

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <ChoiceChips
        label="Diagnosis model"
        options={[
          { value: "ok", label: "Answers" },
          { value: "timeout", label: "Times out" },
          { value: "error", label: "Fails" },
        ]}
        selection={modes.diagnosisModel ?? "ok"}
        onSelect={(mode) => setMode("diagnosisModel", mode)}
      />
      <ChoiceChips
        label="Payment gateway"
        options={[
          { value: "ok", label: "Pays" },
          { value: "reject", label: "Refuses" },
          { value: "timeout", label: "Times out" },
        ]}
        selection={modes.paymentGateway ?? "ok"}
        onSelect={(mode) => setMode("paymentGateway", mode)}
      />
      <View>
        {Object.values(TEST_LOGINS).map(({ email, displayName, description }) => (
          <ListRow
            key={email}
            title={displayName}
            subtitle={description}
            onPress={() => switchLogin(email)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The real app, plus a handle at the right edge that opens the dev menu. */
export function DevApp(props: DevAppProps) {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.root}>
      <App services={props.services} />
      <Touchable
        label="Dev menu"
        hitSlop={12}
        onPress={() => setIsMenuOpen(true)}
        style={styles.handle}
      >
        <Icon name="flask" size={12} color="onBrandSurface" />
      </Touchable>
      {isMenuOpen ? <DevMenu {...props} onClose={() => setIsMenuOpen(false)} /> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1 },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 16,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.brandSurface,
  },
}));
