# Builds that are skipped while their sources are unchanged.

fingerprint() {
  (
    cd "$ROOT"
    echo "${EXPO_PUBLIC_API_URL:-}"
    find pnpm-lock.yaml "$@" \
      \( -name node_modules -o -name dist -o -name .expo -o -name .data -o -name test \
      -o -path apps/mobile/android -o -path apps/mobile/ios \) -prune \
      -o -type f ! -name '*.test.*' ! -name expo-env.d.ts -print0 | LC_ALL=C sort -z | xargs -0 cksum
  ) | cksum
}

# build_if_stale <name> <stamp file> <source folders> <command…>
build_if_stale() {
  local name="$1" stamp="$ROOT/$2" sources="$3" current
  shift 3
  install_packages
  current="$(fingerprint $sources)"
  [ "$(cat "$stamp" 2>/dev/null)" = "$current" ] && return
  say "Building $name"
  rm -f "$stamp"
  EXPO_OFFLINE=1 "$@" >&2
  echo "$current" >"$stamp"
}

build_server() {
  build_if_stale 'the server' apps/server/dist/.built 'apps/server packages/domain' \
    pnpm --dir "$ROOT/apps/server" exec tsup --silent
}

build_web() {
  build_if_stale 'the web app' apps/mobile/dist/.web-built 'apps/mobile packages' \
    pnpm --dir "$ROOT/apps/mobile" exec tsx scripts/build-web.ts
}

build_phone_bundles() {
  build_if_stale 'the iOS and Android bundles' apps/mobile/dist/.phones-built 'apps/mobile packages' \
    pnpm --dir "$ROOT/apps/mobile" exec expo export --platform ios --platform android --output-dir dist/phones
}

build_all() {
  build_server
  build_web
}
