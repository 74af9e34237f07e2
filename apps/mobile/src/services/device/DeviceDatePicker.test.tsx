import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DeviceDatePicker } from "./DeviceDatePicker";

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onPick = jest.fn()) {
  return <DeviceDatePicker title="Due" value="2027-03-10" onPick={onPick} onCancel={jest.fn()} />;
}

describe("Android's date dialog", () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("is not reopened when its field renders again", () => {
    render(createPicker()).rerender(createPicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it("reports the picked day in the phone's time zone", () => {
    const onPick = jest.fn();
    render(createPicker(onPick));
    const date = new Date(2027, 2, 12, 23, 30);

    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    openDialog.mock.lastCall?.[0].onValueChange?.(event, date);

    expect(onPick).toHaveBeenCalledWith("2027-03-12");
  });
});
