/** Makes the camera and the library return one temporary file for each of `contents`. */
export function stubPickedImages(
  {fileSystem, imagePicker},
  contents,
  size = {width: 1600, height: 1200},
) {
  const paths = contents.map((_, index) => `/picker/${index}`);

  async function pickImages() {
    paths.forEach((path, index) =>
      fileSystem.putFile(path, Uint8Array.from(Buffer.from(contents[index]))),
    );
    return paths.map(path => ({path, ...size}));
  }

  imagePicker.takePhoto = pickImages;
  imagePicker.pickPhotos = pickImages;
  imagePicker.deleteTemporaryFiles = async () =>
    paths.forEach(path => fileSystem.files.delete(path));
}
