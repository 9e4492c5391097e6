// Gradle and Xcode run this before a release build, which could otherwise ship with no server to talk to.
const { serverUrl } = require('./app.json');

if (!/^https:\/\/\S*[^\s/]$/.test(serverUrl)) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(
    'error: Set serverUrl in app/app.json, in the form https://fleet.example.com, to make a release build.',
  );
  process.exit(1);
}
