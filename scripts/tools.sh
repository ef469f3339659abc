# Installs the programs that ./run needs. All but Debian's packages go under .tools/.

TOOLS="$ROOT/.tools"
export PATH="$TOOLS/node/bin:$TOOLS/node-npm/node_modules/.bin:$TOOLS/pnpm/node_modules/.bin:$PATH:$TOOLS/mysql/bin:/usr/sbin"

say() { echo "▸ $*" >&2; }
has() { command -v "$1" >/dev/null 2>&1; }
has_node_24() { has node && [ "$(node -p 'parseInt(process.versions.node)')" -ge 24 ]; }

install_node() {
  has_node_24 && return
  say 'Installing Node 24'
  if ! { has micromamba && micromamba create -q -y -p "$TOOLS/node" -c conda-forge 'nodejs=24' >&2; }; then
    npm install --silent --prefix "$TOOLS/node-npm" node@24 >&2
  fi
  hash -r
  has_node_24 || { echo 'Could not install Node 24. Put it on PATH and try again.' >&2; exit 1; }
}

install_pnpm() {
  install_node
  local wanted
  wanted="$(sed -n 's/.*"packageManager": "pnpm@\([^"]*\)".*/\1/p' "$ROOT/package.json")"
  grep -qs "\"version\": \"$wanted\"" "$TOOLS/pnpm/node_modules/pnpm/package.json" && return
  say "Installing pnpm $wanted"
  npm install --silent --prefix "$TOOLS/pnpm" "pnpm@$wanted" >&2
  hash -r
}

install_packages() {
  install_pnpm
  local stamp="$ROOT/node_modules/.installed-lock"
  cmp -s "$ROOT/pnpm-lock.yaml" "$stamp" && return
  say 'Installing packages'
  pnpm --dir "$ROOT" install --frozen-lockfile >&2
  cp "$ROOT/pnpm-lock.yaml" "$stamp"
}

# Chromium, ffmpeg and nginx come from Debian; MySQL, which Debian lacks, from conda-forge.
install_test_programs() {
  local missing=()
  has "${CHROMIUM:-chromium}" || missing+=(chromium)
  has ffmpeg || missing+=(ffmpeg)
  has nginx || missing+=(nginx-light)
  has curl || missing+=(curl)
  has openssl || missing+=(openssl)
  if [ "${#missing[@]}" -gt 0 ]; then
    has apt-get || { echo "The tests need these on PATH: ${missing[*]}" >&2; exit 1; }
    say "Installing ${missing[*]}"
    local as_root=(env)
    [ "$(id -u)" -eq 0 ] || as_root=(sudo env)
    "${as_root[@]}" apt-get update -qq >&2
    "${as_root[@]}" DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${missing[@]}" >/dev/null
  fi
  if ! has mysqld && has micromamba; then
    say 'Installing MySQL'
    micromamba create -q -y -p "$TOOLS/mysql" -c conda-forge mysql-server >&2
  fi
}
