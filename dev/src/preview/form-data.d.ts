// This workspace checks the app against the DOM's FormData, which lacks React Native's overload.
interface FormData {
  append(name: string, value: Blob | { uri: string; name: string; type: string }): void;
}
