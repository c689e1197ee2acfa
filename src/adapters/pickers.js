import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import { findExtension } from "@/src/lib/documentFiles";
import { getFileExtension, removeFileExtension } from "@/src/lib/fileNames";

/** From this iOS version, the photo library of expo-image-picker 57 can crash (expo/expo#50435). */
const PHOTO_LIBRARY_CRASH_IOS_VERSION = 27.1;

/**
 * A picked file is `{ uri, name }`, where `uri` is a cache copy that the caller deletes. Pickers
 * report size and type unreliably, so use `files.getFileSize` and the extension of `name`.
 * Cancelling gives null, or an empty list from `pickDocuments`.
 */
export const pickers = {
  pickDocument,
  pickDocuments: ({ mimeTypes } = {}) => openDocumentPicker({ type: mimeTypes, multiple: true }),
  pickPhoto,
};

async function pickDocument({ mimeTypes } = {}) {
  const [pickedFile = null] = await openDocumentPicker({ type: mimeTypes, multiple: false });
  return pickedFile;
}

async function openDocumentPicker(options) {
  const { canceled, assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  return canceled ? [] : assets.map(parseDocumentAsset);
}

/** An Android provider can name a file without an extension, such as "Scan 12.03.2027". */
function parseDocumentAsset({ uri, name, mimeType }) {
  const hasExtension = /[a-z]/.test(getFileExtension(name));
  const extension = findExtension(mimeType);
  return { uri, name: hasExtension || !extension ? name : `${name}.${extension}` };
}

async function pickPhoto() {
  if (Platform.OS === "ios" && parseFloat(Platform.Version) >= PHOTO_LIBRARY_CRASH_IOS_VERSION) {
    return pickDocument({ mimeTypes: ["image/*"] });
  }
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return parsePhotoResult(result);
}

/**
 * Only `mimeType` describes the bytes on both platforms: iOS converts a HEIC photo but can keep its
 * `fileName`, and Android copies it unconverted to a `uri` that ends in ".jpeg".
 */
function parsePhotoResult({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, fileName, mimeType }] = assets;
  const extension = findExtension(mimeType) ?? getFileExtension(uri);
  return { uri, name: `${removeFileExtension(fileName ?? "Photo")}.${extension}` };
}
