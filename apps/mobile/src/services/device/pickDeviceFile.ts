import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import type { FileService } from "../types";

const imageOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  quality: 0.8,
  // iOS would otherwise return HEIC, which many colleagues' devices cannot open.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const pickDeviceFile: FileService["pick"] = async (source) => {
  if (source === "document") {
    const asset = (await DocumentPicker.getDocumentAsync()).assets?.[0];
    if (!asset) return "cancelled";
    const { uri, name, mimeType = "application/octet-stream", size } = asset;
    return { uri, name, mimeType, sizeBytes: size ?? new File(uri).size };
  }

  // The system's photo picker needs no permission.
  const isCamera = source === "camera";
  if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  const launchPicker = isCamera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(imageOptions)).assets?.[0];
  if (!asset) return "cancelled";
  // The picker re-encodes the image, so its size and extension may differ from the original's.
  const { size, extension } = new File(asset.uri);
  const stem = (!isCamera && asset.fileName?.replace(/\.[^.]*$/, "")) || "photo";
  const mimeType = asset.mimeType ?? "image/jpeg";
  return { uri: asset.uri, name: stem + extension, mimeType, sizeBytes: size };
};
