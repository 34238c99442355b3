name: Android

on:
  workflow_call:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
        with:
          fetch-depth: 0
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      - name: Build, and sign if there is a keystore
        working-directory: app/android
        env:
          KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            export ANDROID_KEYSTORE_FILE="$RUNNER_TEMP/release.keystore"
            base64 --decode <<< "$KEYSTORE_BASE64" > "$ANDROID_KEYSTORE_FILE"
          fi
          # A run number would differ between a release and a build by hand, and Android installs no lower code.
          BUILD_NUMBER=$(git rev-list --count HEAD)
          export BUILD_NUMBER
          ./gradlew assembleRelease bundleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Check that no library has added a permission
        working-directory: app/android/app
        run: |
          names() { grep -o 'android\.permission\.[A-Z_]*' | sort -u; }
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions build/outputs/apk/release/*.apk | names > built
          grep -v 'tools:node="remove"' src/main/AndroidManifest.xml | names | diff - built

      - uses: actions/upload-artifact@v4
        with:
          name: android
          if-no-files-found: error
          path: |
            app/android/app/build/outputs/apk/release/*.apk
            app/android/app/build/outputs/bundle/release/*.aab
            app/android/app/build/generated/sourcemaps/react/release/*.map
