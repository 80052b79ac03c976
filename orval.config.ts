import { defineConfig } from 'orval'

export default defineConfig({
  lintel: {
    input: 'backend/openapi.yaml',
    output: {
      target: 'mobile/services/generated/api.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      override: { mutator: { path: 'mobile/services/httpClient.ts', name: 'sendRequest' } },
    },
  },
})
