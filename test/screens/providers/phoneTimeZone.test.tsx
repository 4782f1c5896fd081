import { PhoneDateTimePicker } from "@commonkeep/app/src/services/PhoneDateTimePicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createJob } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { setPhoneTimeZone } from "../../support/setPhoneTimeZone";
import { expectText, pressControl } from "../../support/userActions";

/** Receives the props of the native picker: a component on iOS, and a dialog on Android. */
const mockShowPicker = jest.fn();

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props: object) => mockShowPicker(props) ?? null,
  DateTimePickerAndroid: { open: (props: object) => mockShowPicker(props), dismiss() {} },
}));

const services = { DateTimePicker: PhoneDateTimePicker };

/** Opens the field labelled `label`, and confirms its value after `changeValue` has mutated it. */
async function editNativeValue(label: string, changeValue: (value: Date) => void) {
  await pressControl(label);
  const [{ value, onValueChange }] = mockShowPicker.mock.lastCall;
  const selection = new Date(value);
  changeValue(selection);
  act(() => onValueChange({}, selection));
  if (Platform.OS === "ios") await pressControl("Done");
}

describe.each([
  ["Asia/Tokyo", -540],
  ["Pacific/Honolulu", 600],
])("on a phone in %s", (timeZone, offsetMinutes) => {
  beforeEach(() => {
    setPhoneTimeZone(timeZone);
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  });

  it("a technician who picks July 10 stores and reads an insurance expiry of July 10", async () => {
    const { property } = await createCommunity(server);
    const provider = await createProvider(server, property, { insuranceExpiry: "2099-07-01" });
    await renderApp(provider, { path: "business-profile", services });

    await pressControl(/^License and insurance/);
    await editNativeValue("Insurance expiration date", (value) => value.setDate(10));
    await pressControl("Save");

    await expectText(/Insured through Jul 10, 2099/);
    expect((await server.read("providerProfiles", provider.id)).insuranceExpiry).toBe("2099-07-10");
  });

  it("a technician moves a July 10 visit to 4 PM by the clock of the property in Chicago", async () => {
    const community = await createCommunity(server);
    const provider = await createProvider(server, community.property);
    const { job } = await createJob(server, community, provider, {
      status: "scheduled",
      timeZone: "America/Chicago",
      visitAt: new Date("2099-07-10T14:00:00-05:00"),
    });
    await renderApp(provider, { path: `jobs/${job.id}`, services });

    await pressControl("Move the visit");
    expect(screen.getByText(/^In the property's local time/)).toBeOnTheScreen();
    await editNativeValue("Time", (value) => value.setHours(16));
    await pressControl("Save visit time");

    await expectText("Jul 10, 2099 at 4:00 PM");
    expect((await server.read("jobs", job.id)).visitAt.toISOString()).toBe(
      "2099-07-10T21:00:00.000Z",
    );
  });
});
