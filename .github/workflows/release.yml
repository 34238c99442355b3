name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  server:
    runs-on: ubuntu-latest
    timeout-minutes: 20
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - name: Check that the tag is the package's version
        run: test "$GITHUB_REF_NAME" = "v$(node -p 'require("./package.json").version')"
      - run: npm ci --ignore-scripts
      - run: npm pack
      - uses: actions/upload-artifact@v4
        with:
          name: server
          if-no-files-found: error
          path: return-visit-tracker-*.tgz

  android:
    uses: ./.github/workflows/android.yml
    secrets: inherit

  publish:
    needs: [server, android]
    runs-on: ubuntu-latest
    timeout-minutes: 10
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v4
      - name: Attach the server's package and the Android package
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
        run: |
          # Gradle ends the name with -unsigned when there was no keystore, and so does the attached file.
          built=$(find android -name 'app-release*.apk')
          apk="return-visits-${GITHUB_REF_NAME#v}${built##*app-release}"
          mv "$built" "$apk"
          gh release view "$GITHUB_REF_NAME" || gh release create "$GITHUB_REF_NAME" --verify-tag --generate-notes
          gh release upload "$GITHUB_REF_NAME" --clobber "$apk" server/*.tgz
