version: "2"

run:
  build-tags: [interop]
  allow-serial-runners: true

linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production-code:
          files: ["**/cmd/**", "**/internal/**", "!$test"]
          deny:
            - pkg: ringside/server/dev
              desc: production code must work with dev/ deleted
            - pkg: ringside/server/test
              desc: production code must not import test support
        adapters:
          files:
            [
              "**/internal/**",
              "!**/internal/provider/**",
              "!$test",
            ]
          deny:
            - pkg: ringside/server/internal/provider/
              desc: only entry points construct adapters
        features:
          files:
            - "**/internal/{accounts,analysis,auth,calls,coach,contacts,disc,insights,privacy,teams}/**"
            - "!$test"
          deny:
            - {
                pkg: ringside/server/internal/accounts$,
                desc: &features feature packages do not import each other,
              }
            - { pkg: ringside/server/internal/analysis$, desc: *features }
            - { pkg: ringside/server/internal/auth$, desc: *features }
            - { pkg: ringside/server/internal/calls$, desc: *features }
            - { pkg: ringside/server/internal/coach$, desc: *features }
            - { pkg: ringside/server/internal/contacts$, desc: *features }
            - { pkg: ringside/server/internal/disc$, desc: *features }
            - { pkg: ringside/server/internal/insights$, desc: *features }
            - { pkg: ringside/server/internal/privacy$, desc: *features }
            - { pkg: ringside/server/internal/teams$, desc: *features }
            - {
                pkg: ringside/server/internal/openapi$,
                desc: API types stay in httpapi,
              }
  exclusions:
    presets: [std-error-handling, comments]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ringside/server]
