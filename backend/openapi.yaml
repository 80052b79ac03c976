openapi: 3.0.3
info:
  title: Lintel API
  version: '1'
paths:
  /api/v1/activity:
    get:
      operationId: listActivity
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: member
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: target_type
        schema:
          type: array
          items:
            type: string
            enum:
            - announcement
            - bank_import
            - billing_account
            - budget
            - charge_schedule
            - cost_allocation
            - device
            - document
            - exchange_rate
            - expense
            - fund
            - invoice
            - lease
            - member
            - payment
            - payment_plan
            - payment_report
            - portfolio
            - property
            - refund
            - unit
            - work_order
        explode: true
        style: form
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActivityEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/adjustments:
    post:
      operationId: adjustInvoice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - adjustments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAdjustmentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Adjustment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/alerts:
    get:
      operationId: listAlerts
      description: Lists open alerts unless `resolved` is given, most severe first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resolved
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          type: string
          enum:
          - abnormal_usage
          - bank_lines_unmatched
          - device_offline
          - lease_expiring
          - low_fund_balance
          - low_tank
          - payment_reported
          - quote_pending
          - rent_overdue
          - rent_upcoming
          - service_charge_overdue
          - service_charge_upcoming
          - sla_missed
          - stage_overdue
          - stage_upcoming
          - work_order_stalled
          - work_order_submitted
      tags:
      - alerts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements:
    get:
      operationId: listAnnouncements
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnouncementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: sendAnnouncement
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendAnnouncementRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements/{id}:
    get:
      operationId: getAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements/{id}/deliveries:
    get:
      operationId: listDeliveries
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: status
        schema:
          enum:
          - pending
          - sent
          - failed
          - skipped
          type: string
          minLength: 1
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeliveryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements/{id}/retry:
    post:
      operationId: retryAnnouncement
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements/preview:
    post:
      operationId: previewAnnouncement
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendAnnouncementRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnnouncementPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/announcements/recipient-count:
    post:
      operationId: countRecipients
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AudienceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipientCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/assistant/messages:
    get:
      operationId: listAssistantMessages
      description: Lists the user's own conversation, newest first. A reply holds
        only its first records.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - assistant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssistantMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: askAssistant
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AskAssistantRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: clearAssistantMessages
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - assistant
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/assistant/messages/{id}/records:
    get:
      operationId: listAssistantRecords
      description: Lists every record that answers the reply's question now.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantRecordPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/assistant/suggestions:
    get:
      operationId: getAssistantSuggestions
      tags:
      - assistant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSuggestions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/code:
    post:
      operationId: requestSignInCode
      description: Answers alike whether or not a user has verified `phone`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/email:
    post:
      operationId: requestEmailChange
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeEmailRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/email/resend:
    post:
      operationId: requestEmailVerification
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/email/verify:
    post:
      operationId: verifyEmail
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OneTimeCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/me:
    get:
      operationId: getCurrentUser
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateCurrentUser
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUserRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/me/deletion:
    post:
      operationId: deleteCurrentUser
      description: Deletes the login. Portfolios keep their books.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/password/change:
    post:
      operationId: changePassword
      description: Ends the user's other sessions.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/password/check:
    post:
      operationId: checkPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/password/forgot:
    post:
      operationId: requestPasswordReset
      description: Answers alike whether or not `email` has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgottenPasswordRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/password/reset:
    post:
      operationId: resetPassword
      description: Ends every session of the user, and starts a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPasswordRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/phone:
    post:
      operationId: requestPhoneVerification
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePhoneRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removePhone
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/phone/verify:
    post:
      operationId: verifyPhone
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OneTimeCodeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/push-token:
    post:
      operationId: registerPushToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/register:
    post:
      operationId: registerUser
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/sessions:
    get:
      operationId: listSessions
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSignedInDeviceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/sessions/{id}:
    delete:
      operationId: revokeSession
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-imports:
    get:
      operationId: listBankImports
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - bank-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBankImportList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createBankImport
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/BankFileRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankImportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-imports/{id}:
    get:
      operationId: getBankImport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankImportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-imports/{id}/ignore-debits:
    post:
      operationId: ignoreBankDebits
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankImportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-imports/{id}/likely-matches:
    get:
      operationId: listLikelyMatches
      description: Lists up to 500 credits in review that hold the whole name of one
        payer and an amount they owe.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikelyMatchList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: confirmLikelyMatches
      description: Records a payment for each of `lines` that is still a likely match.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmLikelyMatchesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankImportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-imports/preview:
    post:
      operationId: previewBankImport
      tags:
      - bank-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/BankFileRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines:
    get:
      operationId: listBankLines
      parameters:
      - in: query
        name: bank_import
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: group
        schema:
          type: string
          enum:
          - ignored
          - reconciled
          - to_review
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
      tags:
      - bank-lines
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBankLineList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines/{id}:
    get:
      operationId: getBankLine
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-lines
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankLineDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines/{id}/expense:
    post:
      operationId: bookBankLine
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-lines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookBankLineRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankLineDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines/{id}/ignore:
    post:
      operationId: ignoreBankLine
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-lines
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankLineDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines/{id}/match:
    post:
      operationId: matchBankLine
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-lines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchBankLineRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankLineDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/bank-lines/{id}/undo:
    post:
      operationId: reopenBankLine
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-lines
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankLineDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts:
    get:
      operationId: listBillingAccounts
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: has_balance
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: payer_member
        schema:
          type: string
          format: uuid
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBillingAccountList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}:
    get:
      operationId: getBillingAccount
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingAccountDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}/deposit-application:
    post:
      operationId: applyDeposit
      description: Pays the due invoices out of the deposit held, as far as it reaches.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingAccountDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}/movements:
    get:
      operationId: listAccountMovements
      description: Lists the account's running statement, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}/statement:
    get:
      operationId: getAccountStatement
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}/statement.csv:
    get:
      operationId: downloadAccountStatementCsv
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - billing-accounts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/billing-accounts/{id}/write-off:
    post:
      operationId: writeOffDebt
      description: Writes off the due invoices, except deposits, each as a payment
        that can be reversed.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - billing-accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WriteOffDebtRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingAccountDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets:
    get:
      operationId: listBudgets
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBudgetList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createBudget
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - budgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBudgetRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BudgetDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}:
    get:
      operationId: getBudget
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BudgetDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}/actuals:
    get:
      operationId: getBudgetActuals
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BudgetActuals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}/end:
    post:
      operationId: endBudget
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndBudgetRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BudgetDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}/statement:
    get:
      operationId: getBudgetStatement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}/statement.csv:
    get:
      operationId: downloadBudgetStatementCsv
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/{id}/statement.pdf:
    get:
      operationId: downloadBudgetStatementPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - budgets
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/budgets/preview:
    post:
      operationId: previewBudget
      description: Shows each unit's instalment without saving anything.
      tags:
      - budgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewBudgetRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BudgetPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/channels:
    get:
      operationId: getChannelAvailability
      tags:
      - channels
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelAvailability'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules:
    get:
      operationId: listChargeSchedules
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - other
          - rent
          - service
          - sinking
          - utility
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - charge-schedules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChargeScheduleList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createChargeSchedule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - charge-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateChargeScheduleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules/{id}:
    get:
      operationId: getChargeSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charge-schedules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules/{id}/change:
    post:
      operationId: changeChargeSchedule
      description: Changes the periods that start on or after `effective_date`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charge-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeChargeScheduleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules/{id}/end:
    post:
      operationId: endChargeSchedule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charge-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndChargeScheduleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules/bulk:
    post:
      operationId: createChargeSchedules
      description: Adds the same charge to each of `units`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - charge-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateChargeSchedulesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedChargeSchedules'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/charge-schedules/preview:
    post:
      operationId: previewChargeSchedules
      description: Shows the invoices that saving the charge would create.
      tags:
      - charge-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateChargeSchedulesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeSchedulePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/clauses:
    get:
      operationId: listClauses
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - clauses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClauseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createClause
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - clauses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClauseTextRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clause'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/clauses/{id}:
    put:
      operationId: updateClause
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clauses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClauseTextRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clause'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteClause
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clauses
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/clauses/starter-set:
    post:
      operationId: addStarterClauses
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - clauses
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Clause'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/cost-allocations:
    get:
      operationId: listCostAllocations
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - cost-allocations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCostAllocationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createCostAllocation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - cost-allocations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCostAllocationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostAllocationDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/cost-allocations/{id}:
    get:
      operationId: getCostAllocation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cost-allocations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostAllocationDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/cost-allocations/{id}/cancel:
    post:
      operationId: cancelCostAllocation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cost-allocations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostAllocationDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/cost-allocations/preview:
    post:
      operationId: previewCostAllocation
      description: Shows each unit's part without saving anything.
      tags:
      - cost-allocations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewCostAllocationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostAllocationPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/cost-shares:
    get:
      operationId: listCostShares
      description: Lists the figures behind each invoice of a cost allocation.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: invoice
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - cost-shares
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCostShareDetailList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/dashboard:
    get:
      operationId: getDashboard
      description: Returns everything on Home, for any team member.
      tags:
      - dashboard
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/device-schedules:
    get:
      operationId: listDeviceSchedules
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: device
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - device-schedules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceScheduleList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createDeviceSchedule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - device-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDeviceScheduleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/device-schedules/{id}:
    get:
      operationId: getDeviceSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-schedules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateDeviceSchedule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceScheduleInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSchedule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteDeviceSchedule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-schedules
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices:
    get:
      operationId: listDevices
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: array
          items:
            type: string
            enum:
            - lift
            - light
            - pump
            - sensor
        explode: true
        style: form
      - in: query
        name: online
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: sensor_type
        schema:
          type: string
          nullable: true
          enum:
          - generic
          - meter
          - tank
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceRowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: registerDevice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterDeviceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegisteredDevice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}:
    get:
      operationId: getDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateDevice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateDeviceRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteDevice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/command:
    post:
      operationId: sendDeviceCommand
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: query
        name: age_seconds
        schema:
          type: integer
          maximum: 1000000000
          minimum: 0
          default: 0
        description: 'For a retry: the time since the user gave the command, which
          counts against its timeout.'
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceStateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceCommand'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/commands:
    get:
      operationId: listDeviceCommands
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceCommandLogList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/history:
    get:
      operationId: getDeviceHistory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          type: string
          default: day
          minLength: 1
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceHistory'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/key:
    post:
      operationId: replaceDeviceKey
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceKey'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/lock:
    post:
      operationId: lockDevice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/readings:
    post:
      operationId: sendDeviceReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceReportRequest'
      security:
      - deviceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceReportResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/{id}/unlock:
    post:
      operationId: unlockDevice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/devices/summary:
    get:
      operationId: getDeviceSummary
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents:
    get:
      operationId: listDocuments
      description: Lists documents, newest first. `search` matches the title, tags,
        property, unit and payer.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: array
          items:
            type: string
            enum:
            - lease
            - receipt
            - statement
            - upload
        explode: true
        style: form
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: record
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentRowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createDocument
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDocumentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{id}:
    get:
      operationId: getDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateDocument
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDocumentFieldsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteDocument
      description: Deletes an uploaded document, with its file and links.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{id}/file:
    get:
      operationId: downloadDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/exchange-rates:
    get:
      operationId: listExchangeRates
      parameters:
      - in: query
        name: currency
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - exchange-rates
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExchangeRateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: addExchangeRate
      description: Adds a rate, and converts the entries that were waiting for it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - exchange-rates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExchangeRateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExchangeRate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/exchange-rates/{id}:
    delete:
      operationId: deleteExchangeRate
      description: Deletes a rate. The entries that it has converted keep their base
        amounts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchange-rates
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/exchange-rates/import:
    post:
      operationId: importExchangeRates
      description: Imports a European Central Bank file, as XML, CSV or zipped CSV.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - exchange-rates
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadMediaRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/expenses:
    get:
      operationId: listExpenses
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_recurring
        schema:
          type: boolean
        description: Only the first expense of each running series.
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExpenseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: recordExpense
      description: Records an expense or, with an income category, other income.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordExpenseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/expenses/{id}:
    get:
      operationId: getExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/expenses/{id}/recurrence:
    delete:
      operationId: stopExpenseRecurrence
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/expenses/{id}/reversal:
    post:
      operationId: reverseExpense
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReverseExpenseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/exports:
    post:
      operationId: createExportLink
      description: Gives an owner a short-lived link to a ZIP archive of the portfolio's
        records and files.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/funds/{id}:
    get:
      operationId: getFund
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateFund
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateFundRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/funds/{id}/recent-movements:
    get:
      operationId: getRecentFundMovements
      description: Returns the latest movements, newest first. The statement has them
        all.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FundMovements'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/funds/{id}/statement:
    get:
      operationId: getFundStatement
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - funds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/funds/{id}/statement.csv:
    get:
      operationId: downloadFundStatementCsv
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - funds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/funds/{id}/statement.pdf:
    get:
      operationId: downloadFundStatementPdf
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - funds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/health/ready:
    get:
      operationId: getReadiness
      description: Requires a migrated database. The status is `degraded` without
        Redis, since requests still work.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invitations/accept:
    post:
      operationId: acceptInvitation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invitations/bulk:
    post:
      operationId: inviteResidents
      description: E-mails up to 1,000 present tenants or unit owners who have no
        login and no open invitation.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteResidentsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invitations/bulk/preview:
    post:
      operationId: countUninvitedResidents
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteResidentsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invitations/preview:
    post:
      operationId: previewInvitation
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices:
    get:
      operationId: listInvoices
      description: Lists invoices by due date. Open ones start with the overdue; paid
        and void with the newest.
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - deposit
          - opening_arrears
          - other
          - rent
          - service
          - sinking
          - stage
          - utility
      - in: query
        name: ordering
        schema:
          type: string
          enum:
          - newest_due_first
          - oldest_due_first
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: schedule
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - due
          - in_grace
          - open
          - overdue
          - paid
          - partial
          - scheduled
          - unpaid
          - upcoming
          - void
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/document:
    get:
      operationId: getInvoiceDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/document.pdf:
    get:
      operationId: downloadInvoicePdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/email:
    post:
      operationId: emailInvoice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailBillingDocumentRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailBillingDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/reminder:
    post:
      operationId: sendInvoiceReminder
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendReminderRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/void:
    post:
      operationId: voidInvoice
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/{id}/waive-fee:
    post:
      operationId: waiveLateFee
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invoices/summary:
    get:
      operationId: getInvoiceSummary
      description: Counts and totals the unpaid invoices for each status filter.
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - deposit
          - opening_arrears
          - other
          - rent
          - service
          - sinking
          - stage
          - utility
      - in: query
        name: ordering
        schema:
          type: string
          enum:
          - newest_due_first
          - oldest_due_first
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: schedule
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - due
          - in_grace
          - open
          - overdue
          - paid
          - partial
          - scheduled
          - unpaid
          - upcoming
          - void
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - invoices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/jurisdictions:
    get:
      operationId: listJurisdictions
      tags:
      - jurisdictions
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NamedCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases:
    get:
      operationId: listLeases
      description: Lists leases by tenant name. A unit's leases come latest first,
        and expiring ones soonest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: schedule
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - draft
          - ended
          - expired
          - expiring
          - upcoming
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - leases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createLease
      description: Creates a draft, which bills nothing until it is activated.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveLeaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}:
    get:
      operationId: getLease
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateLease
      description: Changes a draft. An optional field that is left out keeps its value.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveLeaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteLease
      description: Deletes a draft.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/activate:
    post:
      operationId: activateLease
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivateLeaseRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/activate/preview:
    post:
      operationId: previewLeaseActivation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivateLeaseRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivationPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/agreement:
    get:
      operationId: getLeaseAgreement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/cancel:
    post:
      operationId: cancelLease
      description: Ends a lease that has not started.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/end:
    post:
      operationId: endLease
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndLeaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/end/preview:
    post:
      operationId: previewLeaseEnd
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndLeaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastRent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/renew:
    post:
      operationId: renewLease
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenewLeaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/rent:
    post:
      operationId: changeRent
      description: Changes the rent of the periods that start on or after `effective_date`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeRentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/settlement:
    post:
      operationId: settleDeposit
      description: Settles the deposit of an ended or expired lease. It also needs
        `manage_billing`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettleDepositRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/{id}/settlement/preview:
    post:
      operationId: previewDepositSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettleDepositRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepositSettlement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/leases/regulation-warnings:
    post:
      operationId: listRegulationWarnings
      description: Compares the terms with the recorded limits of the unit's jurisdiction.
        It is not legal advice.
      tags:
      - leases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RentTermsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegulationWarning'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/ledger/closing:
    post:
      operationId: closeBooks
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - ledger
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloseBooksRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/ledger/status:
    get:
      operationId: getLedgerStatus
      tags:
      - ledger
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerStatus'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/media:
    post:
      operationId: uploadMedia
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadMediaRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/media/{id}:
    get:
      operationId: downloadMedia
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members:
    get:
      operationId: listMembers
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: role
        schema:
          type: array
          items:
            type: string
            enum:
            - coowner
            - manager
            - owner
            - staff
            - tenant
            - unit_owner
            - vendor
        explode: true
        style: form
      - in: query
        name: search
        schema:
          type: string
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberRowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: addMember
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddMemberRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members/{id}:
    get:
      operationId: getMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMember
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMemberRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeMember
      description: Ends the member's access at once. One who still holds a unit stays
        listed, without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members/{id}/invitation:
    post:
      operationId: issueInvitation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssueInvitationRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedInvitation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: revokeInvitation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members/{id}/ownership:
    post:
      operationId: transferOwnership
      description: Makes the member an owner, and the caller a manager.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/memberships:
    get:
      operationId: listMemberships
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - memberships
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMembershipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/memberships/{id}:
    delete:
      operationId: leavePortfolio
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages:
    get:
      operationId: listMessages
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInboxMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/{id}:
    get:
      operationId: getMessage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/{id}/read:
    post:
      operationId: markMessageRead
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/read:
    post:
      operationId: markAllMessagesRead
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/unread-count:
    get:
      operationId: countUnreadMessages
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/milestones:
    get:
      operationId: listMilestones
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - milestones
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMilestoneList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createMilestone
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMilestoneRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Milestone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/milestones/{id}:
    patch:
      operationId: updateMilestone
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMilestoneRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Milestone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteMilestone
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/milestones/{id}/complete:
    post:
      operationId: completeMilestone
      description: Issues every buyer's invoice for the milestone, once.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteMilestoneRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Milestone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/notification-preferences:
    get:
      operationId: listNotificationPreferences
      tags:
      - notification-preferences
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: setNotificationPreference
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/notifications/read:
    post:
      operationId: markAllNotificationsRead
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payer-changes:
    get:
      operationId: listPayerChanges
      description: Lists the changes of tenant or owner whose effective date has not
        come yet.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - payer-changes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayerChangeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payer-changes/{id}:
    delete:
      operationId: cancelPayerChange
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payer-changes
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans:
    get:
      operationId: listPaymentPlans
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_overdue
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            enum:
            - cancelled
            - handed_over
            - reserved
            - sold
        explode: true
        style: form
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - payment-plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentPlanList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPaymentPlan
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - payment-plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePaymentPlanRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans/{id}:
    get:
      operationId: getPaymentPlan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updatePaymentPlan
      description: Replaces the stages. Each paid stage must be sent with its `id`,
        unchanged.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdatePaymentPlanRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans/{id}/cancel:
    post:
      operationId: cancelSale
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelSaleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans/{id}/confirm:
    post:
      operationId: confirmSale
      description: Turns a reservation into a sale.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans/{id}/handover:
    post:
      operationId: handOverUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPlanDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-plans/summary:
    get:
      operationId: getSalesSummary
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      tags:
      - payment-plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-reports:
    get:
      operationId: listPaymentReports
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - confirmed
          - declined
          - pending
          - withdrawn
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - payment-reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentReportList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: reportPayment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportPaymentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-reports/{id}:
    get:
      operationId: getPaymentReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-reports/{id}/confirm:
    post:
      operationId: confirmPaymentReport
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmPaymentReportRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-reports/{id}/decline:
    post:
      operationId: declinePaymentReport
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payment-reports/{id}/withdraw:
    post:
      operationId: withdrawPaymentReport
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReportDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments:
    get:
      operationId: listPayments
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - applied_deposit
          - money
          - opening_credit
          - write_off
      - in: query
        name: method
        schema:
          type: string
          enum:
          - bank
          - card
          - cash
          - other
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - payments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: recordPayment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordPaymentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/{id}:
    get:
      operationId: getPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/{id}/email:
    post:
      operationId: emailReceipt
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailBillingDocumentRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailBillingDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/{id}/receipt:
    get:
      operationId: getReceiptDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/{id}/receipt.pdf:
    get:
      operationId: downloadReceiptPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/{id}/reversal:
    post:
      operationId: reversePayment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/payments/preview:
    post:
      operationId: previewPayment
      description: Shows how the payment would be allocated.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordPaymentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/plan-templates:
    get:
      operationId: listPlanTemplates
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - plan-templates
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlanTemplateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPlanTemplate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - plan-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePlanTemplateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanTemplate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/plan-templates/{id}:
    delete:
      operationId: deletePlanTemplate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plan-templates
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/portfolios:
    post:
      operationId: createPortfolio
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - portfolios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePortfolioRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedPortfolio'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/portfolios/{id}:
    get:
      operationId: getPortfolioSettings
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolios
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortfolioSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updatePortfolioSettings
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPortfolioSettingsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortfolioSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties:
    get:
      operationId: listProperties
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPropertyRowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PropertyInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}:
    get:
      operationId: getProperty
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPropertyInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/archive:
    post:
      operationId: archiveProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/market-rent:
    get:
      operationId: getMarketRent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketRent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: setMarketRent
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetMarketRentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketRent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/overview:
    get:
      operationId: getPropertyOverview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PropertyOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/performance-report:
    get:
      operationId: getPerformanceReport
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/performance-report.pdf:
    get:
      operationId: downloadPerformanceReportPdf
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/rent-late-fee:
    post:
      operationId: setRentLateFee
      description: Replaces the late-fee rule of the property's rents, for periods
        from `effective_date`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetRentLateFeeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangedRentCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/restore:
    post:
      operationId: restoreProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/unit-grid:
    get:
      operationId: listUnitGridCells
      description: Lists the property's units from the top floor down, each with its
        payment state.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnitGridCellList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/unit-shares:
    post:
      operationId: updateUnitShares
      description: Sets the area and the ownership share of many units.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateUnitSharesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/quotes/{id}/approve:
    post:
      operationId: approveQuote
      description: Assigns the order to the quote's vendor and declines the other
        quotes.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveQuoteRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/quotes/{id}/decline:
    post:
      operationId: declineQuote
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineQuoteRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reference-data:
    get:
      operationId: getReferenceData
      tags:
      - reference-data
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferenceData'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/refunds:
    get:
      operationId: listRefunds
      parameters:
      - in: query
        name: billing_account
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - refunds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRefundList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: recordRefund
      description: Refunds credit, or money on invoices that are not due yet.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - refunds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordRefundRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/refunds/{id}:
    get:
      operationId: getRefund
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - refunds
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/refunds/deposit:
    post:
      operationId: refundDeposit
      description: Refunds all or part of the deposit held.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - refunds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordRefundRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reminder-rules:
    get:
      operationId: listReminderRules
      tags:
      - reminder-rules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReminderRule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: setReminderRule
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - reminder-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetReminderRuleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderRule'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/rent-increases:
    post:
      operationId: increaseRents
      description: Raises those of `schedules` that are rents, started before `effective_date`
        and still run on it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - rent-increases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IncreaseRentsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncreasedRents'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/rent-increases/preview:
    post:
      operationId: previewRentIncreases
      description: Lists the rents of `property` that can be raised, with their new
        amounts.
      tags:
      - rent-increases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewRentIncreasesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RentIncreasePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/arrears:
    get:
      operationId: getArrears
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArrearsSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/arrears.csv:
    get:
      operationId: downloadArrearsCsv
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/arrears/payers:
    get:
      operationId: listPayerArrears
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayerArrearsList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/collections:
    get:
      operationId: getCollections
      description: Returns paid, due and forecast amounts by month of due date.
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionsReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/deposits:
    get:
      operationId: getDepositsHeld
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepositsHeld'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/deposits/payers:
    get:
      operationId: listPayerDeposits
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayerDepositList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/ledger:
    get:
      operationId: listLedgerEntries
      parameters:
      - in: query
        name: account
        schema:
          type: string
          enum:
          - deposit
          - expense
          - fund
          - income
          - profit
          - tax
      - in: query
        name: category
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: is_rate_pending
        schema:
          type: boolean
      - in: query
        name: is_unassigned
        schema:
          type: boolean
        description: Whether it belongs to no unit.
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLedgerEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/ledger.csv:
    get:
      operationId: downloadLedgerCsv
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/profit-and-loss:
    get:
      operationId: getProfitAndLoss
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfitAndLoss'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/rent-roll:
    get:
      operationId: getRentRoll
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RentRollSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/rent-roll.csv:
    get:
      operationId: downloadRentRollCsv
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/rent-roll/units:
    get:
      operationId: listRentRollUnits
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRentRollRowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/reports/statement:
    get:
      operationId: getLedgerStatement
      description: Returns the statement of the portfolio, a property or a unit.
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/roles:
    get:
      operationId: getRoleRules
      tags:
      - roles
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoleRules'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/search:
    get:
      operationId: searchRecords
      description: Finds the records that a team member may open.
      parameters:
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      - in: query
        name: type
        schema:
          enum:
          - property
          - unit
          - member
          - invoice
          - work_order
          - document
          type: string
          minLength: 1
        description: Lists more of one type.
      tags:
      - search
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/share-links:
    get:
      operationId: listShareLinks
      description: Lists the links that have neither expired nor been revoked.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: document
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - share-links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShareLinkList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createShareLink
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - share-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateShareLinkRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/share-links/{id}:
    delete:
      operationId: revokeShareLink
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - share-links
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/templates:
    get:
      operationId: listTemplates
      tags:
      - templates
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MessageTemplate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createTemplate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTemplateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageTemplate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/templates/{id}:
    get:
      operationId: getTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageTemplate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateTemplate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTemplateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageTemplate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteTemplate
      description: A built-in template returns to its default text.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/templates/preview:
    post:
      operationId: previewTemplate
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewTemplateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplatePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/unit-imports:
    post:
      operationId: createUnitImport
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - unit-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UnitFileRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/unit-imports/{id}:
    get:
      operationId: getUnitImport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - unit-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/unit-imports/preview:
    post:
      operationId: previewUnitImport
      tags:
      - unit-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UnitFileRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/unit-imports/template.xlsx:
    get:
      operationId: downloadUnitTemplate
      tags:
      - unit-imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units:
    get:
      operationId: listUnits
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_vacant
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnitList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/{id}:
    get:
      operationId: getUnit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUnitRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/{id}/movements:
    get:
      operationId: listUnitMovements
      description: Lists one running statement, newest first, over the unit's accounts
        that the member may read.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/bulk:
    post:
      operationId: createUnits
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitLabels'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/bulk/preview:
    post:
      operationId: previewUnits
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitLabels'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders:
    get:
      operationId: listWorkOrders
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_late
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            enum:
            - approved
            - closed
            - done
            - in_progress
            - quoting
            - rejected
            - submitted
        explode: true
        style: form
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      - in: query
        name: vendor_member
        schema:
          type: string
          format: uuid
      tags:
      - work-orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: submitWorkOrder
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitWorkOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}:
    get:
      operationId: getWorkOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: changeWorkOrderSla
      description: A new urgency without `sla_hours` takes that urgency's default
        SLA.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChangeSlaRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/assign:
    post:
      operationId: assignVendor
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignVendorRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/cancel:
    post:
      operationId: cancelWorkOrder
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/close:
    post:
      operationId: closeWorkOrder
      description: Records the final cost and posts it to the ledger.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloseWorkOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/comments:
    post:
      operationId: addWorkOrderComment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderCommentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/complete:
    post:
      operationId: completeWork
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteWorkRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/quote-requests:
    post:
      operationId: requestQuotes
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestQuotesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/quotes:
    post:
      operationId: submitQuote
      description: Enters the vendor's quote, or revises it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitQuoteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/reject:
    post:
      operationId: rejectWorkOrder
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/reopen:
    post:
      operationId: reopenWorkOrder
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/start:
    post:
      operationId: startWork
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/{id}/unassign:
    post:
      operationId: unassignVendor
      description: Returns no order, because a vendor who hands a job back can no
        longer see it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderReasonRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/work-orders/counts:
    get:
      operationId: countWorkOrders
      parameters:
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: unit
        schema:
          type: string
          format: uuid
      tags:
      - work-orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AccountSuggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        payer_name:
          type: string
          nullable: true
        property_name:
          type: string
        unit_label:
          type: string
        currency:
          type: string
        balance_due:
          type: string
          format: decimal
          readOnly: true
        reason:
          $ref: '#/components/schemas/MatchReason'
      required:
      - balance_due
      - currency
      - id
      - payer_name
      - property_name
      - reason
      - unit_label
    ActivateLeaseRequest:
      type: object
      properties:
        billing_start_date:
          type: string
          format: date
          nullable: true
        opening_arrears:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        opening_credit:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        opening_deposit:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          description: The deposit already held. Only the rest is billed.
    ActivationPreview:
      type: object
      properties:
        currency:
          type: string
        billing_start_date:
          type: string
          format: date
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/PreviewedInvoice'
        replaced_tenant_name:
          type: string
          nullable: true
        inherited_balance:
          type: string
          format: decimal
          readOnly: true
      required:
      - billing_start_date
      - currency
      - inherited_balance
      - invoices
      - replaced_tenant_name
    ActivityEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          readOnly: true
        action:
          type: string
        member:
          type: string
          format: uuid
          nullable: true
        target_type:
          $ref: '#/components/schemas/RecordType'
        target_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - action
      - created_at
      - id
      - member
      - target_id
      - target_type
      - text
    AddMemberRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
          description: Defaults to the role's preset.
        properties:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for all properties.
        unit:
          type: string
          format: uuid
          nullable: true
          description: They become its tenant or owner today.
      required:
      - display_name
      - role
    Adjustment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        invoice:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        reason:
          type: string
        date:
          type: string
          format: date
        by_member_name:
          type: string
          nullable: true
      required:
      - amount
      - by_member_name
      - date
      - id
      - invoice
      - reason
    AgeBucket:
      type: object
      properties:
        min_days:
          type: integer
          description: Days after the due date.
        max_days:
          type: integer
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - max_days
      - min_days
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/AlertType'
        severity:
          $ref: '#/components/schemas/AlertSeverity'
        title:
          type: string
          readOnly: true
        detail:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
          maxLength: 3
        due_date:
          type: string
          format: date
          nullable: true
        record_type:
          $ref: '#/components/schemas/RecordType'
        record_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
          readOnly: true
        resolved:
          type: boolean
          readOnly: true
      required:
      - amount
      - created_at
      - currency
      - detail
      - due_date
      - id
      - record_id
      - record_type
      - resolved
      - severity
      - title
      - type
    AlertGroup:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/AlertType'
        severity:
          $ref: '#/components/schemas/AlertSeverity'
        title:
          type: string
        alert_count:
          type: integer
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
        earliest_due_date:
          type: string
          format: date
          nullable: true
        first_alert:
          $ref: '#/components/schemas/Alert'
      required:
      - alert_count
      - amount
      - currency
      - earliest_due_date
      - first_alert
      - severity
      - title
      - type
    AlertSeverity:
      enum:
      - critical
      - warn
      - info
      type: string
    AlertType:
      enum:
      - rent_upcoming
      - rent_overdue
      - service_charge_upcoming
      - service_charge_overdue
      - stage_upcoming
      - stage_overdue
      - payment_reported
      - bank_lines_unmatched
      - lease_expiring
      - low_fund_balance
      - work_order_submitted
      - quote_pending
      - work_order_stalled
      - sla_missed
      - device_offline
      - abnormal_usage
      - low_tank
      type: string
    Allocation:
      type: object
      description: '`amount` is the part of the payment that went to `invoice`. The
        other fields describe that invoice.'
      properties:
        invoice:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        number:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        title:
          type: string
        due_date:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - due_date
      - invoice
      - kind
      - late_fee_amount
      - number
      - outstanding_amount
      - status
      - title
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        sender_name:
          type: string
          nullable: true
        is_reminder:
          type: boolean
          readOnly: true
        audience:
          $ref: '#/components/schemas/AudienceType'
        target_name:
          type: string
        channels:
          type: array
          items:
            $ref: '#/components/schemas/MessageChannel'
        subject:
          type: string
        body:
          type: string
        sms_body:
          type: string
        recipient_count:
          type: integer
          maximum: 2147483647
          minimum: 0
        pending_count:
          type: integer
          maximum: 2147483647
          minimum: 0
        sent_count:
          type: integer
          maximum: 2147483647
          minimum: 0
        failed_count:
          type: integer
          maximum: 2147483647
          minimum: 0
        skipped_count:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - audience
      - body
      - channels
      - created_at
      - failed_count
      - id
      - is_reminder
      - pending_count
      - recipient_count
      - sender_name
      - sent_count
      - skipped_count
      - sms_body
      - subject
      - target_name
    AnnouncementPreview:
      type: object
      properties:
        recipient_count:
          type: integer
        reachable_count:
          type: integer
        sms_recipient_count:
          type: integer
        sms_segment_count:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/RecipientWarning'
        sample:
          allOf:
          - $ref: '#/components/schemas/TemplatePreview'
          nullable: true
      required:
      - reachable_count
      - recipient_count
      - sample
      - sms_recipient_count
      - sms_segment_count
      - warnings
    ApproveQuoteRequest:
      type: object
      properties:
        expected_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          description: The approval is refused if the quote has another amount.
    ArrearsSummary:
      type: object
      properties:
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/AgeBucket'
      required:
      - amount
      - buckets
      - currency
      - display_currency
      - rate_pending_count
    AskAssistantRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    AssignVendorRequest:
      type: object
      properties:
        vendor_member:
          type: string
          format: uuid
      required:
      - vendor_member
    AssistantAction:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/AssistantActionType'
        subject:
          type: string
        property:
          type: string
          format: uuid
          nullable: true
        unit:
          type: string
          format: uuid
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
      required:
      - end_date
      - property
      - start_date
      - subject
      - type
      - unit
    AssistantActionType:
      enum:
      - compose_reminder
      - open_collections
      - open_profit_and_loss
      - share_report
      - edit_market_rent
      - edit_property
      type: string
    AssistantChart:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/AssistantChartType'
        series:
          type: array
          items:
            $ref: '#/components/schemas/AssistantSeries'
        months:
          type: array
          items:
            type: string
            format: date
      required:
      - months
      - series
      - type
    AssistantChartColor:
      enum:
      - primary
      - paid
      - due
      - overdue
      - forecast
      type: string
    AssistantChartType:
      enum:
      - grouped_bars
      - stacked_bars
      - proportions
      type: string
    AssistantCitation:
      type: object
      properties:
        title:
          type: string
        summary:
          type: string
        reference:
          type: string
        url:
          type: string
          format: uri
      required:
      - reference
      - summary
      - title
      - url
    AssistantFigure:
      type: object
      properties:
        name:
          type: string
        value:
          type: string
      required:
      - name
      - value
    AssistantMessage:
      type: object
      properties:
        body:
          type: string
          description: The opening sentences of `text`.
        highlight:
          type: string
          description: The main figure, as it appears in `body`.
        scope:
          type: string
          description: The subject, filters and period that the answer covers.
        records:
          type: array
          items:
            $ref: '#/components/schemas/AssistantRecord'
        record_count:
          type: integer
          description: How many records there are, listed or not.
        figures:
          type: array
          items:
            $ref: '#/components/schemas/AssistantFigure'
        chart:
          allOf:
          - $ref: '#/components/schemas/AssistantChart'
          nullable: true
        actions:
          type: array
          items:
            $ref: '#/components/schemas/AssistantAction'
        citations:
          type: array
          items:
            $ref: '#/components/schemas/AssistantCitation'
        choices:
          type: array
          items:
            type: string
          description: Send one as the next `text`.
        needs_clarification:
          type: boolean
        has_legal_notice:
          type: boolean
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/AssistantRole'
        text:
          type: string
          description: Everything but the records and the chart, as plain text.
        created_at:
          type: string
          format: date-time
      required:
      - actions
      - body
      - chart
      - choices
      - citations
      - created_at
      - figures
      - has_legal_notice
      - highlight
      - id
      - needs_clarification
      - record_count
      - records
      - role
      - scope
      - text
    AssistantRecord:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          format: uuid
        title:
          type: string
        subtitle:
          type: string
        value:
          type: string
        unit_label:
          type: string
        alert_type:
          allOf:
          - $ref: '#/components/schemas/AlertType'
          nullable: true
          description: Set when the row stands for all alerts of this type.
      required:
      - alert_type
      - id
      - subtitle
      - title
      - type
      - unit_label
      - value
    AssistantRecordPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssistantRecord'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    AssistantRole:
      enum:
      - user
      - assistant
      type: string
    AssistantSeries:
      type: object
      properties:
        name:
          type: string
        color:
          $ref: '#/components/schemas/AssistantChartColor'
        values:
          type: array
          items:
            type: number
            format: double
          description: For drawing only.
        total:
          type: string
      required:
      - color
      - name
      - total
      - values
    AssistantSuggestions:
      type: object
      properties:
        questions:
          type: array
          items:
            type: string
      required:
      - questions
    AudienceRequest:
      type: object
      properties:
        audience:
          $ref: '#/components/schemas/AudienceType'
        property:
          type: string
          format: uuid
          nullable: true
        units:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
      required:
      - audience
    AudienceType:
      enum:
      - all
      - property
      - units
      - tenants
      - owners
      - arrears
      - vendors
      type: string
    BankFileRequest:
      type: object
      description: Validates to `file_name`, `content` and `options`, plus the fields
        of a subclass.
      properties:
        file:
          type: string
          format: binary
        column_mapping:
          type: string
          description: 'A JSON object from field to heading, such as {"date": "Datum",
            "amount": "Bedrag"} or {"unit": "Woning"}. A value can also be a zero-based
            index, a list, or null for no column. The preview lists the field names
            in `table.available_fields`.'
        date_order:
          $ref: '#/components/schemas/DateOrder'
        decimal_separator:
          $ref: '#/components/schemas/DecimalSeparator'
        encoding:
          $ref: '#/components/schemas/TextEncoding'
        sheet:
          type: string
          minLength: 1
        currency:
          type: string
          minLength: 1
          description: For a file that names none. Defaults to the base currency.
      required:
      - file
    BankImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        file_name:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatus'
        total_count:
          type: integer
        processed_count:
          type: integer
        duplicate_count:
          type: integer
        has_balance_mismatch:
          type: boolean
      required:
      - created_at
      - duplicate_count
      - file_name
      - has_balance_mismatch
      - id
      - processed_count
      - status
      - total_count
    BankImportDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        file_name:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatus'
        total_count:
          type: integer
        processed_count:
          type: integer
        duplicate_count:
          type: integer
        has_balance_mismatch:
          type: boolean
        reconciled_count:
          type: integer
        review_count:
          type: integer
        ignored_count:
          type: integer
        unmatched_debit_count:
          type: integer
      required:
      - created_at
      - duplicate_count
      - file_name
      - has_balance_mismatch
      - id
      - ignored_count
      - processed_count
      - reconciled_count
      - review_count
      - status
      - total_count
      - unmatched_debit_count
    BankImportPreview:
      type: object
      properties:
        table:
          allOf:
          - $ref: '#/components/schemas/TableLayout'
          nullable: true
          description: Null for a format that has no columns.
        blocking_message:
          type: string
          nullable: true
          description: Why the file cannot be imported yet.
        error_count:
          type: integer
        row_errors:
          type: array
          items:
            $ref: '#/components/schemas/RowIssue'
          description: The first 100.
        notices:
          type: array
          items:
            type: string
        file_name:
          type: string
        format:
          $ref: '#/components/schemas/StatementFormat'
        totals:
          type: array
          items:
            $ref: '#/components/schemas/BankTotal'
          description: Unsigned. Empty until every amount has one reading.
        line_count:
          type: integer
        new_count:
          type: integer
        duplicate_count:
          type: integer
        first_date:
          type: string
          format: date
          nullable: true
        last_date:
          type: string
          format: date
          nullable: true
        has_balance_mismatch:
          type: boolean
        uses_default_currency:
          type: boolean
        sample_lines:
          type: array
          items:
            $ref: '#/components/schemas/BankTransaction'
      required:
      - blocking_message
      - duplicate_count
      - error_count
      - file_name
      - first_date
      - format
      - has_balance_mismatch
      - last_date
      - line_count
      - new_count
      - notices
      - row_errors
      - sample_lines
      - table
      - totals
      - uses_default_currency
    BankLine:
      type: object
      properties:
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          readOnly: true
          description: Positive for money received.
        currency:
          type: string
        description:
          type: string
        counterparty_name:
          type: string
        id:
          type: string
          format: uuid
        bank_import:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/BankLineStatus'
        match_reason:
          allOf:
          - $ref: '#/components/schemas/MatchReason'
          nullable: true
          description: Set if it posted by itself.
        payments:
          type: array
          items:
            $ref: '#/components/schemas/MatchedPayment'
        expense:
          allOf:
          - $ref: '#/components/schemas/BookedExpense'
          nullable: true
      required:
      - amount
      - bank_import
      - counterparty_name
      - currency
      - date
      - description
      - expense
      - id
      - match_reason
      - payments
      - status
    BankLineDetail:
      type: object
      properties:
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          readOnly: true
          description: Positive for money received.
        currency:
          type: string
        description:
          type: string
        counterparty_name:
          type: string
        id:
          type: string
          format: uuid
        bank_import:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/BankLineStatus'
        match_reason:
          allOf:
          - $ref: '#/components/schemas/MatchReason'
          nullable: true
          description: Set if it posted by itself.
        payments:
          type: array
          items:
            $ref: '#/components/schemas/MatchedPayment'
        expense:
          allOf:
          - $ref: '#/components/schemas/BookedExpense'
          nullable: true
        review_reason:
          allOf:
          - $ref: '#/components/schemas/ReviewReason'
          nullable: true
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/AccountSuggestion'
        similar_payments:
          type: array
          items:
            $ref: '#/components/schemas/SimilarTransfer'
        similar_reports:
          type: array
          items:
            $ref: '#/components/schemas/SimilarTransfer'
      required:
      - amount
      - bank_import
      - counterparty_name
      - currency
      - date
      - description
      - expense
      - id
      - match_reason
      - payments
      - review_reason
      - similar_payments
      - similar_reports
      - status
      - suggestions
    BankLinePartRequest:
      type: object
      properties:
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
      required:
      - amount
      - billing_account
    BankLineStatus:
      enum:
      - queued
      - unmatched
      - matched
      - booked
      - ignored
      - reversed
      type: string
    BankPayer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        payer_name:
          type: string
          nullable: true
        property_name:
          type: string
        unit_label:
          type: string
        currency:
          type: string
      required:
      - currency
      - id
      - payer_name
      - property_name
      - unit_label
    BankTotal:
      type: object
      properties:
        currency:
          type: string
        credit_total:
          type: string
        debit_total:
          type: string
      required:
      - credit_total
      - currency
      - debit_total
    BankTransaction:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
          description: Positive for money received.
        currency:
          type: string
        description:
          type: string
        counterparty_name:
          type: string
      required:
      - amount
      - counterparty_name
      - currency
      - date
      - description
    BillingAccount:
      type: object
      description: The money of one payer on one unit.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        payer_member:
          type: string
          format: uuid
          nullable: true
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        is_sale:
          type: boolean
        payment_reference:
          type: string
        time_zone:
          type: string
        balance_due:
          type: string
          format: decimal
          readOnly: true
          description: What is outstanding on invoices already due, plus `refund_debt`.
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
        oldest_due_date:
          type: string
          format: date
          nullable: true
        days_late:
          type: integer
          readOnly: true
        credit_amount:
          type: string
          format: decimal
          readOnly: true
        refund_debt:
          type: string
          format: decimal
          readOnly: true
        deposit_amount:
          type: string
          format: decimal
          readOnly: true
        next_invoice:
          allOf:
          - $ref: '#/components/schemas/InvoiceReference'
          nullable: true
        can_email:
          type: boolean
          readOnly: true
          description: Whether documents can be e-mailed to the payer.
      required:
      - balance_due
      - can_email
      - credit_amount
      - currency
      - days_late
      - deposit_amount
      - id
      - is_sale
      - next_invoice
      - oldest_due_date
      - overdue_amount
      - payer_member
      - payer_name
      - payer_role
      - payment_reference
      - property
      - property_name
      - refund_debt
      - time_zone
      - unit
      - unit_label
    BillingAccountDetail:
      type: object
      description: The money of one payer on one unit.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        payer_member:
          type: string
          format: uuid
          nullable: true
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        is_sale:
          type: boolean
        payment_reference:
          type: string
        time_zone:
          type: string
        balance_due:
          type: string
          format: decimal
          readOnly: true
          description: What is outstanding on invoices already due, plus `refund_debt`.
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
        oldest_due_date:
          type: string
          format: date
          nullable: true
        days_late:
          type: integer
          readOnly: true
        credit_amount:
          type: string
          format: decimal
          readOnly: true
        refund_debt:
          type: string
          format: decimal
          readOnly: true
        deposit_amount:
          type: string
          format: decimal
          readOnly: true
        next_invoice:
          allOf:
          - $ref: '#/components/schemas/InvoiceReference'
          nullable: true
        can_email:
          type: boolean
          readOnly: true
          description: Whether documents can be e-mailed to the payer.
        refundable_amount:
          type: string
          format: decimal
          readOnly: true
        payment_instructions:
          type: string
      required:
      - balance_due
      - can_email
      - credit_amount
      - currency
      - days_late
      - deposit_amount
      - id
      - is_sale
      - next_invoice
      - oldest_due_date
      - overdue_amount
      - payer_member
      - payer_name
      - payer_role
      - payment_instructions
      - payment_reference
      - property
      - property_name
      - refund_debt
      - refundable_amount
      - time_zone
      - unit
      - unit_label
    BillingReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    BookBankLineRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        unit:
          type: string
          format: uuid
          nullable: true
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        description:
          type: string
          maxLength: 200
      required:
      - category
      - property
    BookedExpense:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category_name:
          type: string
        description:
          type: string
      required:
      - category_name
      - description
      - id
    Budget:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        currency:
          type: string
        operating_amount:
          type: string
          format: decimal
          readOnly: true
        sinking_amount:
          type: string
          format: decimal
          readOnly: true
        method:
          $ref: '#/components/schemas/BudgetSplitMethod'
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
      required:
      - currency
      - end_date
      - frequency
      - id
      - method
      - operating_amount
      - property
      - property_name
      - sinking_amount
      - start_date
    BudgetActuals:
      type: object
      properties:
        operating:
          $ref: '#/components/schemas/OperatingActuals'
        sinking:
          $ref: '#/components/schemas/FundActuals'
        rate_pending_count:
          type: integer
      required:
      - operating
      - rate_pending_count
      - sinking
    BudgetDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        currency:
          type: string
        operating_amount:
          type: string
          format: decimal
          readOnly: true
        sinking_amount:
          type: string
          format: decimal
          readOnly: true
        method:
          $ref: '#/components/schemas/BudgetSplitMethod'
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/BudgetShare'
      required:
      - currency
      - end_date
      - frequency
      - id
      - method
      - operating_amount
      - property
      - property_name
      - shares
      - sinking_amount
      - start_date
    BudgetPreview:
      type: object
      properties:
        end_date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/BudgetSplitMethod'
        past_instalment_count:
          type: integer
        shares:
          type: array
          items:
            $ref: '#/components/schemas/BudgetShare'
      required:
      - end_date
      - method
      - past_instalment_count
      - shares
    BudgetShare:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
        operating_amount:
          type: string
          format: decimal
          readOnly: true
        sinking_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - operating_amount
      - sinking_amount
      - unit
      - unit_label
      - weight
    BudgetSplitMethod:
      enum:
      - equal
      - area
      - ownership_share
      type: string
    CancelSaleRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        kept_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        is_refund_paid:
          type: boolean
          default: true
          description: False leaves the refund as credit.
        method:
          $ref: '#/components/schemas/PaymentMethod'
        date:
          type: string
          format: date
        reference:
          type: string
          maxLength: 200
      required:
      - kept_amount
      - reason
    CategorySpending:
      type: object
      properties:
        name:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - name
    CategoryTotal:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/LedgerAccount'
        category:
          type: string
        name:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        previous_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - account
      - amount
      - category
      - name
      - previous_amount
    ChangeChargeScheduleRequest:
      type: object
      properties:
        effective_date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
      required:
      - effective_date
    ChangeEmailRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - password
    ChangePasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
        new_password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - new_password
      - password
    ChangePhoneRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          minLength: 1
      required:
      - password
      - phone
    ChangeRentRequest:
      type: object
      properties:
        rent:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        effective_date:
          type: string
          format: date
      required:
      - effective_date
      - rent
    ChangedRentCount:
      type: object
      properties:
        schedule_count:
          type: integer
      required:
      - schedule_count
    ChannelAvailability:
      type: object
      properties:
        email:
          type: boolean
        sms:
          type: boolean
        push:
          type: boolean
      required:
      - email
      - push
      - sms
    ChargeFrequency:
      enum:
      - monthly
      - quarterly
      - yearly
      - once
      type: string
    ChargeKind:
      enum:
      - rent
      - service
      - sinking
      - utility
      - other
      type: string
    ChargeSchedule:
      type: object
      description: A charge, with the terms that are in force today.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ChargeKind'
        title:
          type: string
        description:
          type: string
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        amount:
          type: string
          format: decimal
          readOnly: true
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRule'
          nullable: true
        next_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        next_change_date:
          type: string
          format: date
          nullable: true
        frequency:
          $ref: '#/components/schemas/ChargeFrequency'
        day_of_period:
          type: integer
        start_date:
          type: string
          format: date
        first_due_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        is_prorated:
          type: boolean
        is_active:
          type: boolean
        is_lease_controlled:
          type: boolean
      required:
      - amount
      - billing_account
      - currency
      - day_of_period
      - description
      - end_date
      - first_due_date
      - frequency
      - id
      - is_active
      - is_lease_controlled
      - is_prorated
      - kind
      - late_fee_rule
      - next_amount
      - next_change_date
      - payer_name
      - payer_role
      - property
      - property_name
      - start_date
      - tax_percent
      - title
      - unit
      - unit_label
    ChargeSchedulePreview:
      type: object
      description: '`payer_name` and `invoices` describe the first unit. The counts
        and totals cover every unit.'
      properties:
        currency:
          type: string
        first_due_date:
          type: string
          format: date
        first_overdue_date:
          type: string
          format: date
        payer_name:
          type: string
          nullable: true
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/PreviewedInvoice'
        invoice_count:
          type: integer
        past_invoice_count:
          type: integer
        total_amount:
          type: string
          format: decimal
          readOnly: true
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - currency
      - first_due_date
      - first_overdue_date
      - invoice_count
      - invoices
      - late_fee_amount
      - past_invoice_count
      - payer_name
      - total_amount
    Clause:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 5000
        id:
          type: string
          format: uuid
      required:
      - body
      - id
      - title
    ClauseText:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 5000
      required:
      - body
      - title
    ClauseTextRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
      - title
    CloseBooksRequest:
      type: object
      properties:
        closed_through_date:
          type: string
          format: date
          nullable: true
          description: Null reopens the books.
      required:
      - closed_through_date
    CloseWorkOrderRequest:
      type: object
      properties:
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          description: The total, including any cost of an earlier closing.
        note:
          type: string
          maxLength: 1000
      required:
      - cost
    CollectionsReport:
      type: object
      properties:
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        due_amount:
          type: string
          format: decimal
          readOnly: true
        forecast_amount:
          type: string
          format: decimal
          readOnly: true
        total_amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthCollections'
      required:
      - currency
      - display_currency
      - due_amount
      - forecast_amount
      - months
      - paid_amount
      - rate_pending_count
      - total_amount
    CommandSource:
      enum:
      - manual
      - schedule
      - tank_full
      - run_time
      type: string
    CommandStatus:
      enum:
      - pending
      - confirmed
      - not_confirmed
      - cancelled
      type: string
    CommentAudience:
      enum:
      - team
      - vendors
      - shared
      type: string
    CompleteMilestoneRequest:
      type: object
      properties:
        completed_date:
          type: string
          format: date
          description: Defaults to today.
    CompleteWorkRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 1000
        photos:
          type: array
          items:
            type: string
            format: uuid
    ConfirmLikelyMatchesRequest:
      type: object
      properties:
        lines:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - lines
    ConfirmPaymentReportRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          description: What arrived. Defaults to the reported amount.
        payment:
          type: string
          format: uuid
          description: Links it instead of recording one.
    CostAllocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        kind:
          $ref: '#/components/schemas/ChargeKind'
        description:
          type: string
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        shared_amount:
          type: string
          format: decimal
          readOnly: true
        method:
          $ref: '#/components/schemas/SplitMethod'
        due_date:
          type: string
          format: date
        total_weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,6})?$
        total_consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
          nullable: true
        consumption_unit:
          type: string
        cancellation_reason:
          type: string
      required:
      - amount
      - cancellation_reason
      - consumption_unit
      - currency
      - description
      - due_date
      - id
      - kind
      - method
      - property
      - property_name
      - shared_amount
      - total_consumption
      - total_weight
    CostAllocationDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        kind:
          $ref: '#/components/schemas/ChargeKind'
        description:
          type: string
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        shared_amount:
          type: string
          format: decimal
          readOnly: true
        method:
          $ref: '#/components/schemas/SplitMethod'
        due_date:
          type: string
          format: date
        total_weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,6})?$
        total_consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
          nullable: true
        consumption_unit:
          type: string
        cancellation_reason:
          type: string
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
        shares:
          type: array
          items:
            $ref: '#/components/schemas/CostShare'
      required:
      - amount
      - cancellation_reason
      - consumption_unit
      - currency
      - description
      - due_date
      - id
      - kind
      - method
      - outstanding_amount
      - paid_amount
      - property
      - property_name
      - shared_amount
      - shares
      - total_consumption
      - total_weight
    CostAllocationPreview:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/SplitMethod'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/CostSharePreview'
      required:
      - method
      - shares
    CostShare:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
        previous_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        current_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
        invoice:
          type: string
          format: uuid
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/InvoiceStatus'
          nullable: true
      required:
      - amount
      - consumption
      - current_reading
      - invoice
      - previous_reading
      - status
      - unit
      - unit_label
      - weight
    CostShareDetail:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
        previous_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        current_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
        invoice:
          type: string
          format: uuid
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/InvoiceStatus'
          nullable: true
        metered_amount:
          type: string
          format: decimal
          readOnly: true
        shared_amount:
          type: string
          format: decimal
          readOnly: true
        allocation:
          $ref: '#/components/schemas/CostAllocation'
      required:
      - allocation
      - amount
      - consumption
      - current_reading
      - invoice
      - metered_amount
      - previous_reading
      - shared_amount
      - status
      - unit
      - unit_label
      - weight
    CostSharePreview:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
        previous_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        current_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
        invoice:
          type: string
          format: uuid
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/InvoiceStatus'
          nullable: true
      required:
      - amount
      - consumption
      - current_reading
      - invoice
      - previous_reading
      - status
      - unit
      - unit_label
      - weight
    CreateAdjustmentRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        invoice:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          description: Includes tax. A negative amount lowers the invoice.
      required:
      - amount
      - invoice
      - reason
    CreateBudgetRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
          description: The first due date, and the first day of the budget's year.
        operating_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        sinking_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        method:
          $ref: '#/components/schemas/BudgetSplitMethod'
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
      required:
      - frequency
      - method
      - operating_amount
      - property
      - sinking_amount
      - start_date
    CreateChargeScheduleRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ChargeKind'
        description:
          type: string
          maxLength: 120
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        frequency:
          $ref: '#/components/schemas/ChargeFrequency'
        day_of_period:
          type: integer
          maximum: 28
          minimum: 1
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        is_prorated:
          type: boolean
        waive_past_fees:
          type: boolean
        unit:
          type: string
          format: uuid
      required:
      - amount
      - frequency
      - kind
      - start_date
      - unit
    CreateChargeSchedulesRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ChargeKind'
        description:
          type: string
          maxLength: 120
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        frequency:
          $ref: '#/components/schemas/ChargeFrequency'
        day_of_period:
          type: integer
          maximum: 28
          minimum: 1
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        is_prorated:
          type: boolean
        waive_past_fees:
          type: boolean
        units:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - amount
      - frequency
      - kind
      - start_date
      - units
    CreateCostAllocationRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        method:
          $ref: '#/components/schemas/SplitMethod'
        units:
          type: array
          items:
            type: string
            format: uuid
          description: Defaults to every unit.
        readings:
          type: array
          items:
            $ref: '#/components/schemas/MeterReadingRequest'
        total_consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
          description: Defaults to the metered total.
        kind:
          $ref: '#/components/schemas/ChargeKind'
        description:
          type: string
          minLength: 1
          maxLength: 200
        due_date:
          type: string
          format: date
        consumption_unit:
          type: string
          maxLength: 12
        payer_role:
          $ref: '#/components/schemas/PayerRole'
      required:
      - amount
      - description
      - due_date
      - kind
      - method
      - property
    CreateDeviceScheduleRequest:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: Monday is 1.'
          maxItems: 7
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: HH:mm in the property's time zone.
        action:
          $ref: '#/components/schemas/DeviceAction'
        device:
          type: string
          format: uuid
      required:
      - action
      - days
      - device
      - time
    CreateDocumentRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        property:
          type: string
          format: uuid
          nullable: true
          description: Ignored when there is a `unit`.
        unit:
          type: string
          format: uuid
          nullable: true
        is_visible_to_payer:
          type: boolean
        media:
          type: string
          format: uuid
      required:
      - media
      - title
    CreateMilestoneRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        expected_date:
          type: string
          format: date
          nullable: true
        property:
          type: string
          format: uuid
      required:
      - name
      - property
    CreatePaymentPlanRequest:
      type: object
      properties:
        total_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageInputRequest'
          maxItems: 120
          minItems: 1
        unit:
          type: string
          format: uuid
        buyer_member:
          type: string
          format: uuid
        is_reservation:
          type: boolean
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
      required:
      - buyer_member
      - stages
      - total_price
      - unit
    CreatePlanTemplateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        payment_plan:
          type: string
          format: uuid
      required:
      - name
      - payment_plan
    CreatePortfolioRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
          minLength: 1
        time_zone:
          type: string
          minLength: 1
      required:
      - base_currency
      - name
      - type
    CreateShareLinkRequest:
      type: object
      properties:
        document:
          type: string
          format: uuid
      required:
      - document
    CreateTemplateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        channel:
          $ref: '#/components/schemas/TemplateChannel'
      required:
      - body
      - channel
      - name
    CreateUnitRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        floor:
          type: integer
          maximum: 300
          minimum: -20
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
        property:
          type: string
          format: uuid
      required:
      - label
      - property
    CreateUnitsRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        first_floor:
          type: integer
          maximum: 300
          minimum: -20
        last_floor:
          type: integer
          maximum: 300
          minimum: -20
        units_per_floor:
          type: integer
          minimum: 1
        label_style:
          $ref: '#/components/schemas/UnitLabelStyle'
        prefix:
          type: string
          maxLength: 20
      required:
      - first_floor
      - last_floor
      - property
      - units_per_floor
    CreatedChargeSchedules:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ids
    CreatedPortfolio:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
        membership:
          $ref: '#/components/schemas/Membership'
      required:
      - base_currency
      - id
      - membership
      - name
      - type
    Dashboard:
      type: object
      description: The amounts are in the base currency, and null for a member who
        may not view billing.
      properties:
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        month:
          type: string
          format: date
          description: The first day of the month.
        property_count:
          type: integer
          description: Archived properties are not counted.
        paid_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        due_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        forecast_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        total_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: The sum of paid, due and forecast.
        arrears_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: What is outstanding from earlier months.
        alert_groups:
          type: array
          items:
            $ref: '#/components/schemas/AlertGroup'
      required:
      - alert_groups
      - arrears_amount
      - currency
      - display_currency
      - due_amount
      - forecast_amount
      - month
      - paid_amount
      - property_count
      - rate_pending_count
      - total_amount
    DateOrder:
      enum:
      - day_first
      - month_first
      - year_first
      type: string
    DecimalSeparator:
      enum:
      - point
      - comma
      type: string
    DeclineQuoteRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 1000
    DeductionRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 120
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
      required:
      - amount
      - description
    Delivery:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member:
          type: string
          format: uuid
        member_name:
          type: string
        channel:
          $ref: '#/components/schemas/MessageChannel'
        status:
          $ref: '#/components/schemas/RecipientStatus'
        reason:
          type: string
          readOnly: true
          description: Why it has not been sent.
      required:
      - channel
      - id
      - member
      - member_name
      - reason
      - status
    DepositSettlement:
      type: object
      properties:
        date:
          type: string
          format: date
        currency:
          type: string
        deposit_amount:
          type: string
          format: decimal
          readOnly: true
        credit_amount:
          type: string
          format: decimal
          readOnly: true
        arrears_amount:
          type: string
          format: decimal
          readOnly: true
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/SettledDeduction'
          readOnly: true
        refund_amount:
          type: string
          format: decimal
          readOnly: true
        written_off_amount:
          type: string
          format: decimal
          readOnly: true
        remaining_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - arrears_amount
      - credit_amount
      - currency
      - date
      - deductions
      - deposit_amount
      - refund_amount
      - remaining_amount
      - written_off_amount
    DepositsHeld:
      type: object
      properties:
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
        account_count:
          type: integer
      required:
      - account_count
      - amount
      - currency
      - display_currency
      - rate_pending_count
    Device:
      type: object
      description: The settings that a request and a response give in the same form.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/DeviceKind'
        sensor_type:
          allOf:
          - $ref: '#/components/schemas/SensorType'
          nullable: true
        property:
          type: string
          format: uuid
        property_name:
          type: string
        online:
          type: boolean
          readOnly: true
        last_seen:
          type: string
          format: date-time
          nullable: true
        state:
          allOf:
          - $ref: '#/components/schemas/DeviceState'
          nullable: true
        switched_at:
          type: string
          format: date-time
          nullable: true
        is_locked:
          type: boolean
        last_command:
          allOf:
          - $ref: '#/components/schemas/DeviceCommand'
          nullable: true
        reading:
          allOf:
          - $ref: '#/components/schemas/DeviceReading'
          nullable: true
        level_percent:
          type: number
          format: double
          nullable: true
          readOnly: true
        volume_litres:
          type: integer
          nullable: true
          readOnly: true
        capacity_litres:
          type: integer
          nullable: true
        recent_levels:
          type: array
          items:
            type: number
            format: double
          readOnly: true
        is_low:
          type: boolean
          readOnly: true
        daily_usage:
          type: number
          format: double
          nullable: true
        has_abnormal_usage:
          type: boolean
          readOnly: true
        protocol:
          $ref: '#/components/schemas/DeviceProtocol'
        mqtt_channel:
          oneOf:
          - type: string
            maxLength: 64
            pattern: ^[-a-zA-Z0-9_]+$
          - type: string
            maxLength: 0
        max_run_minutes:
          type: integer
          maximum: 10080
          minimum: 1
          nullable: true
        reading_unit:
          type: string
          maxLength: 16
        empty_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        full_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        low_level_percent:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        usage_baseline:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: 0.001
          nullable: true
        time_zone:
          type: string
        mqtt_topic:
          type: string
        report_url:
          type: string
          readOnly: true
        tank:
          type: string
          format: uuid
          nullable: true
        tank_device:
          allOf:
          - $ref: '#/components/schemas/DeviceRow'
          nullable: true
        has_unconfirmed_stop:
          type: boolean
      required:
      - capacity_litres
      - daily_usage
      - empty_distance_cm
      - full_distance_cm
      - has_abnormal_usage
      - has_unconfirmed_stop
      - id
      - is_locked
      - is_low
      - kind
      - last_command
      - last_seen
      - level_percent
      - low_level_percent
      - max_run_minutes
      - mqtt_channel
      - mqtt_topic
      - name
      - online
      - property
      - property_name
      - protocol
      - reading
      - reading_unit
      - recent_levels
      - report_url
      - sensor_type
      - state
      - switched_at
      - tank
      - tank_device
      - time_zone
      - usage_baseline
      - volume_litres
    DeviceAction:
      enum:
      - 'on'
      - 'off'
      type: string
    DeviceCommand:
      type: object
      properties:
        id:
          type: string
          format: uuid
        'on':
          type: boolean
        level:
          type: integer
          nullable: true
        status:
          $ref: '#/components/schemas/CommandStatus'
      required:
      - id
      - level
      - 'on'
      - status
    DeviceCommandLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        'on':
          type: boolean
        level:
          type: integer
          nullable: true
        status:
          $ref: '#/components/schemas/CommandStatus'
        source:
          $ref: '#/components/schemas/CommandSource'
        member_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - level
      - member_name
      - 'on'
      - source
      - status
    DeviceHistory:
      type: object
      properties:
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
        interval_seconds:
          type: integer
          readOnly: true
        points:
          type: array
          items:
            $ref: '#/components/schemas/DeviceHistoryPoint'
      required:
      - end_at
      - interval_seconds
      - points
      - start_at
    DeviceHistoryPoint:
      type: object
      properties:
        start_at:
          type: string
          format: date-time
        value:
          type: number
          format: double
      required:
      - start_at
      - value
    DeviceKey:
      type: object
      properties:
        device_key:
          type: string
          nullable: true
          description: Null when the request is a replay.
      required:
      - device_key
    DeviceKind:
      enum:
      - pump
      - light
      - lift
      - sensor
      type: string
    DeviceProtocol:
      enum:
      - http
      - tasmota
      - esphome
      type: string
    DeviceReading:
      type: object
      properties:
        value:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        unit:
          type: string
          maxLength: 16
      required:
      - unit
      - value
    DeviceReadingRequest:
      type: object
      properties:
        value:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        unit:
          type: string
          maxLength: 16
      required:
      - value
    DeviceReportRequest:
      type: object
      properties:
        state:
          allOf:
          - $ref: '#/components/schemas/DeviceStateRequest'
          nullable: true
        reading:
          allOf:
          - $ref: '#/components/schemas/DeviceReadingRequest'
          nullable: true
        command:
          type: string
          format: uuid
          nullable: true
          description: The last command that it ran.
        measured_at:
          type: string
          format: date-time
    DeviceReportResult:
      type: object
      properties:
        pending_commands:
          type: array
          items:
            $ref: '#/components/schemas/PendingCommand'
      required:
      - pending_commands
    DeviceRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/DeviceKind'
        sensor_type:
          allOf:
          - $ref: '#/components/schemas/SensorType'
          nullable: true
        property:
          type: string
          format: uuid
        property_name:
          type: string
        online:
          type: boolean
          readOnly: true
        last_seen:
          type: string
          format: date-time
          nullable: true
        state:
          allOf:
          - $ref: '#/components/schemas/DeviceState'
          nullable: true
        switched_at:
          type: string
          format: date-time
          nullable: true
        is_locked:
          type: boolean
        last_command:
          allOf:
          - $ref: '#/components/schemas/DeviceCommand'
          nullable: true
        reading:
          allOf:
          - $ref: '#/components/schemas/DeviceReading'
          nullable: true
        level_percent:
          type: number
          format: double
          nullable: true
          readOnly: true
        volume_litres:
          type: integer
          nullable: true
          readOnly: true
        capacity_litres:
          type: integer
          nullable: true
        recent_levels:
          type: array
          items:
            type: number
            format: double
          readOnly: true
        is_low:
          type: boolean
          readOnly: true
        daily_usage:
          type: number
          format: double
          nullable: true
        has_abnormal_usage:
          type: boolean
          readOnly: true
      required:
      - capacity_litres
      - daily_usage
      - has_abnormal_usage
      - id
      - is_locked
      - is_low
      - kind
      - last_command
      - last_seen
      - level_percent
      - name
      - online
      - property
      - property_name
      - reading
      - recent_levels
      - sensor_type
      - state
      - switched_at
      - volume_litres
    DeviceSchedule:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: Monday is 1.'
          maxItems: 7
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: HH:mm in the property's time zone.
        action:
          $ref: '#/components/schemas/DeviceAction'
        id:
          type: string
          format: uuid
        device:
          type: string
          format: uuid
        device_name:
          type: string
        is_paused:
          type: boolean
        time_zone:
          type: string
        next_run_at:
          type: string
          format: date-time
      required:
      - action
      - days
      - device
      - device_name
      - id
      - is_paused
      - next_run_at
      - time
      - time_zone
    DeviceState:
      type: object
      properties:
        'on':
          type: boolean
        level:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
      required:
      - level
      - 'on'
    DeviceStateRequest:
      type: object
      properties:
        'on':
          type: boolean
        level:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
      required:
      - 'on'
    DeviceSummary:
      type: object
      properties:
        device_count:
          type: integer
        online_count:
          type: integer
        is_mqtt_available:
          type: boolean
          readOnly: true
      required:
      - device_count
      - is_mqtt_available
      - online_count
    DisplayCurrency:
      type: object
      properties:
        currency:
          type: string
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
          description: Divide a base amount by it. Null without a current rate.
      required:
      - currency
      - rate
    DocumentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        title:
          type: string
        tags:
          type: array
          items:
            type: string
        property_name:
          type: string
          nullable: true
        unit_label:
          type: string
          nullable: true
        content_type:
          type: string
        created_at:
          type: string
          format: date-time
        property:
          type: string
          format: uuid
          nullable: true
        unit:
          type: string
          format: uuid
          nullable: true
        payer_name:
          type: string
          nullable: true
          description: The tenant or owner who may see it.
        media:
          type: string
          format: uuid
          nullable: true
        file_name:
          type: string
        record_type:
          allOf:
          - $ref: '#/components/schemas/RecordType'
          nullable: true
          readOnly: true
        record_id:
          type: string
          format: uuid
          nullable: true
      required:
      - content_type
      - created_at
      - file_name
      - id
      - kind
      - media
      - payer_name
      - property
      - property_name
      - record_id
      - record_type
      - tags
      - title
      - unit
      - unit_label
    DocumentKind:
      enum:
      - upload
      - lease
      - receipt
      - statement
      type: string
    DocumentRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        title:
          type: string
        tags:
          type: array
          items:
            type: string
        property_name:
          type: string
          nullable: true
        unit_label:
          type: string
          nullable: true
        content_type:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - content_type
      - created_at
      - id
      - kind
      - property_name
      - tags
      - title
      - unit_label
    EmailBillingDocument:
      type: object
      properties:
        email:
          description: Defaults to the payer's address.
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - email
    EmailBillingDocumentRequest:
      type: object
      properties:
        email:
          description: Defaults to the payer's address.
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
    EndBudgetRequest:
      type: object
      properties:
        end_date:
          type: string
          format: date
      required:
      - end_date
    EndChargeScheduleRequest:
      type: object
      properties:
        end_date:
          type: string
          format: date
          nullable: true
          description: The last billed day. Null removes the end.
        is_prorated:
          type: boolean
      required:
      - end_date
    EndLeaseRequest:
      type: object
      properties:
        end_date:
          type: string
          format: date
          description: The day of the move-out, which is the last billed day.
      required:
      - end_date
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: The request field at fault.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ExchangeRate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        currency:
          type: string
        date:
          type: string
          format: date
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          description: Units of the base currency per unit of `currency`.
      required:
      - currency
      - date
      - id
      - rate
    ExchangeRateRequest:
      type: object
      properties:
        currency:
          type: string
          minLength: 1
        date:
          type: string
          format: date
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          description: Units of the base currency per unit of `currency`.
      required:
      - currency
      - date
      - rate
    Expense:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
          nullable: true
        unit_label:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        is_income:
          type: boolean
        description:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
        date:
          type: string
          format: date
        uses_fund:
          type: boolean
        reversal_date:
          type: string
          format: date
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/ExpenseRecurrence'
          nullable: true
          description: Null unless its series will repeat again.
      required:
      - amount
      - category
      - currency
      - date
      - description
      - id
      - is_income
      - property
      - property_name
      - recurrence
      - reversal_date
      - unit
      - unit_label
      - uses_fund
    ExpenseCategory:
      enum:
      - maintenance
      - utilities
      - cleaning
      - insurance
      - property_tax
      - management
      - loan_interest
      - professional_fees
      - bank_fees
      - other
      - facilities
      - interest_earned
      - insurance_claim
      - other_income
      type: string
    ExpenseDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
          nullable: true
        unit_label:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        is_income:
          type: boolean
        description:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
        date:
          type: string
          format: date
        uses_fund:
          type: boolean
        reversal_date:
          type: string
          format: date
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/ExpenseRecurrence'
          nullable: true
          description: Null unless its series will repeat again.
        bill:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        recorded_by_name:
          type: string
          nullable: true
        reversal_reason:
          type: string
      required:
      - amount
      - bill
      - category
      - currency
      - date
      - description
      - id
      - is_income
      - property
      - property_name
      - recorded_by_name
      - recurrence
      - reversal_date
      - reversal_reason
      - unit
      - unit_label
      - uses_fund
    ExpenseFrequency:
      enum:
      - monthly
      - quarterly
      - yearly
      type: string
    ExpenseRecurrence:
      type: object
      properties:
        first_expense:
          type: string
          format: uuid
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
        next_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
      required:
      - end_date
      - first_expense
      - frequency
      - next_date
    ExportLink:
      type: object
      properties:
        url:
          type: string
          nullable: true
          description: Null when the response is a replay.
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - url
    ForgottenPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    FormatChoice:
      type: object
      properties:
        answer:
          type: string
        reading:
          type: string
          description: The ISO date or the decimal that this answer gives.
      required:
      - answer
      - reading
    FormatOption:
      enum:
      - date_order
      - decimal_separator
      type: string
    FormatQuestion:
      type: object
      properties:
        option:
          allOf:
          - $ref: '#/components/schemas/FormatOption'
          description: The request field that takes the answer.
        message:
          type: string
        choices:
          type: array
          items:
            $ref: '#/components/schemas/FormatChoice'
        answer:
          type: string
          description: Blank while the question is open.
      required:
      - answer
      - choices
      - message
      - option
    Fund:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The property's id.
        property_name:
          type: string
        currency:
          type: string
        time_zone:
          type: string
        balance:
          type: string
          format: decimal
          readOnly: true
        opening_amount:
          type: string
          format: decimal
          readOnly: true
        opening_date:
          type: string
          format: date
          nullable: true
        collected_amount:
          type: string
          format: decimal
          readOnly: true
        spent_amount:
          type: string
          format: decimal
          readOnly: true
        alert_threshold:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        is_low:
          type: boolean
        rate_pending_count:
          type: integer
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthBalance'
      required:
      - alert_threshold
      - balance
      - collected_amount
      - currency
      - id
      - is_low
      - months
      - opening_amount
      - opening_date
      - property_name
      - rate_pending_count
      - spent_amount
      - time_zone
    FundActuals:
      type: object
      properties:
        currency:
          type: string
        budget_amount:
          type: string
          format: decimal
          readOnly: true
        collected_amount:
          type: string
          format: decimal
          readOnly: true
        spent_amount:
          type: string
          format: decimal
          readOnly: true
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategorySpending'
      required:
      - budget_amount
      - categories
      - collected_amount
      - currency
      - spent_amount
    FundMovement:
      type: object
      properties:
        date:
          type: string
          format: date
        title:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        balance:
          type: string
          format: decimal
          readOnly: true
        record_type:
          allOf:
          - $ref: '#/components/schemas/RecordType'
          nullable: true
        record_id:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - balance
      - date
      - record_id
      - record_type
      - title
    FundMovements:
      type: object
      properties:
        movements:
          type: array
          items:
            $ref: '#/components/schemas/FundMovement'
      required:
      - movements
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportStatus:
      enum:
      - running
      - completed
      - failed
      type: string
    ImportedRecordCounts:
      type: object
      properties:
        property_count:
          type: integer
        unit_count:
          type: integer
        tenant_count:
          type: integer
        owner_count:
          type: integer
        lease_count:
          type: integer
      required:
      - lease_count
      - owner_count
      - property_count
      - tenant_count
      - unit_count
    ImportedTotal:
      type: object
      properties:
        currency:
          type: string
        rent_total:
          type: string
          format: decimal
          readOnly: true
        deposit_total:
          type: string
          format: decimal
          readOnly: true
        arrears_total:
          type: string
          format: decimal
          readOnly: true
        credit_total:
          type: string
          format: decimal
          readOnly: true
      required:
      - arrears_total
      - credit_total
      - currency
      - deposit_total
      - rent_total
    ImportedUnit:
      type: object
      properties:
        property_name:
          type: string
        unit_label:
          type: string
        resident_name:
          type: string
          nullable: true
        currency:
          type: string
        rent:
          type: string
          format: decimal
          readOnly: true
          nullable: true
      required:
      - currency
      - property_name
      - rent
      - resident_name
      - unit_label
    InboxMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        sender_name:
          type: string
        is_reminder:
          type: boolean
        subject:
          type: string
        body:
          type: string
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - created_at
      - id
      - is_reminder
      - read_at
      - sender_name
      - subject
    IncreaseRentsRequest:
      type: object
      properties:
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
          description: Of the rent in force on the day before `effective_date`.
        effective_date:
          type: string
          format: date
        schedules:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - effective_date
      - percent
      - schedules
    IncreasedRents:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ids
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sent_to_email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - id
      - sent_to_email
    InvitationCount:
      type: object
      properties:
        member_count:
          type: integer
      required:
      - member_count
    InvitationPreview:
      type: object
      properties:
        portfolio_name:
          type: string
        portfolio_type:
          $ref: '#/components/schemas/PortfolioType'
        inviter_name:
          type: string
        member_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - inviter_name
      - member_name
      - portfolio_name
      - portfolio_type
      - role
    InvitationTokenRequest:
      type: object
      properties:
        invitation_token:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - invitation_token
    InviteResidentsRequest:
      type: object
      properties:
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          description: '`tenant` or `unit_owner`.'
        property:
          type: string
          format: uuid
      required:
      - role
    Invoice:
      type: object
      description: One charge.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        number:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        title:
          type: string
        due_date:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
        description:
          type: string
        overdue_date:
          type: string
          format: date
          nullable: true
        days_late:
          type: integer
          readOnly: true
          description: Days since `due_date` when overdue, otherwise 0.
        amount:
          type: string
          format: decimal
          readOnly: true
        paid_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - billing_account
      - currency
      - days_late
      - description
      - due_date
      - id
      - kind
      - late_fee_amount
      - number
      - outstanding_amount
      - overdue_date
      - paid_amount
      - payer_name
      - property
      - property_name
      - status
      - title
      - unit
      - unit_label
    InvoiceDetail:
      type: object
      description: '`amount` is the sum of `charge_amount`, `tax_amount`, `late_fee_amount`
        and `adjustment_amount`.'
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        number:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        title:
          type: string
        due_date:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
        description:
          type: string
        overdue_date:
          type: string
          format: date
          nullable: true
        days_late:
          type: integer
          readOnly: true
          description: Days since `due_date` when overdue, otherwise 0.
        amount:
          type: string
          format: decimal
          readOnly: true
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        schedule:
          type: string
          format: uuid
          nullable: true
        issue_date:
          type: string
          format: date
        period_start_date:
          type: string
          format: date
          nullable: true
        period_end_date:
          type: string
          format: date
          nullable: true
        full_day_count:
          type: integer
          nullable: true
          description: The days in the whole period, if prorated.
        charge_amount:
          type: string
          format: decimal
          readOnly: true
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        tax_amount:
          type: string
          format: decimal
          readOnly: true
        adjustment_amount:
          type: string
          format: decimal
          readOnly: true
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/Adjustment'
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRule'
          nullable: true
        is_fee_waived:
          type: boolean
        payments:
          type: array
          items:
            $ref: '#/components/schemas/InvoicePayment'
        void_reason:
          type: string
        replaced_by:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The invoice issued in place of this void one.
        payment_reference:
          type: string
        can_email:
          type: boolean
          readOnly: true
          description: Whether it can be e-mailed to the payer.
      required:
      - adjustment_amount
      - adjustments
      - amount
      - billing_account
      - can_email
      - charge_amount
      - currency
      - days_late
      - description
      - due_date
      - full_day_count
      - id
      - is_fee_waived
      - issue_date
      - kind
      - late_fee_amount
      - late_fee_rule
      - number
      - outstanding_amount
      - overdue_date
      - paid_amount
      - payer_name
      - payment_reference
      - payments
      - period_end_date
      - period_start_date
      - property
      - property_name
      - replaced_by
      - schedule
      - status
      - tax_amount
      - tax_percent
      - title
      - unit
      - unit_label
      - void_reason
    InvoiceKind:
      enum:
      - rent
      - service
      - sinking
      - utility
      - other
      - deposit
      - stage
      - opening_arrears
      type: string
    InvoicePayment:
      type: object
      description: The part of one payment that went to an invoice.
      properties:
        payment:
          type: string
          format: uuid
        number:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - date
      - kind
      - method
      - number
      - payment
    InvoiceReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        title:
          type: string
        due_date:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - due_date
      - id
      - kind
      - late_fee_amount
      - number
      - outstanding_amount
      - status
      - title
    InvoiceStatus:
      enum:
      - scheduled
      - due
      - partial
      - paid
      - overdue
      - void
      type: string
    InvoiceSummary:
      type: object
      description: Each key is a value of the invoice list's `status` filter.
      properties:
        open:
          $ref: '#/components/schemas/InvoiceTotal'
        overdue:
          $ref: '#/components/schemas/InvoiceTotal'
        in_grace:
          $ref: '#/components/schemas/InvoiceTotal'
        due:
          $ref: '#/components/schemas/InvoiceTotal'
        partial:
          $ref: '#/components/schemas/InvoiceTotal'
        scheduled:
          $ref: '#/components/schemas/InvoiceTotal'
      required:
      - due
      - in_grace
      - open
      - overdue
      - partial
      - scheduled
    InvoiceTotal:
      type: object
      properties:
        invoice_count:
          type: integer
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
        rate_pending_count:
          type: integer
      required:
      - currency
      - invoice_count
      - outstanding_amount
      - rate_pending_count
    IssueInvitationRequest:
      type: object
      properties:
        send_email:
          type: boolean
    IssuedInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        invitation_token:
          type: string
          nullable: true
        url:
          type: string
          nullable: true
        sent_to_email:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - id
      - invitation_token
      - sent_to_email
      - url
    Language:
      enum:
      - en
      - de
      - es
      - fr
      - it
      - pt
      - ar
      - zh-hans
      - ja
      type: string
    LastRent:
      type: object
      description: The last period's rent before tax. Both fields are null if the
        lease bills no period.
      properties:
        due_date:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
      required:
      - amount
      - due_date
    LateFeeRule:
      type: object
      properties:
        grace_days:
          type: integer
          maximum: 365
          minimum: 0
        type:
          $ref: '#/components/schemas/LateFeeType'
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        cap_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
          nullable: true
      required:
      - cap_percent
      - grace_days
      - type
      - value
    LateFeeRuleRequest:
      type: object
      properties:
        grace_days:
          type: integer
          maximum: 365
          minimum: 0
        type:
          $ref: '#/components/schemas/LateFeeType'
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        cap_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
          nullable: true
      required:
      - grace_days
      - type
      - value
    LateFeeType:
      enum:
      - flat
      - percent
      type: string
    Lease:
      type: object
      description: A lease, with the rent that is in force today.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/LeaseStatus'
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        tenant_member:
          type: string
          format: uuid
        tenant_name:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        remaining_days:
          type: integer
          nullable: true
        is_current:
          type: boolean
          description: Whether the lease is active and has started.
        is_terminated:
          type: boolean
          description: Whether `end_date` is an agreed move-out.
        is_cancelled:
          type: boolean
        is_expiring:
          type: boolean
        currency:
          type: string
        rent:
          type: string
          format: decimal
          readOnly: true
        frequency:
          $ref: '#/components/schemas/RentFrequency'
      required:
      - currency
      - end_date
      - frequency
      - id
      - is_cancelled
      - is_current
      - is_expiring
      - is_terminated
      - property
      - property_name
      - remaining_days
      - rent
      - start_date
      - status
      - tenant_member
      - tenant_name
      - unit
      - unit_label
    LeaseAction:
      enum:
      - edit
      - activate
      - change_rent
      - renew
      - end
      - cancel
      - settle
      type: string
    LeaseDetail:
      type: object
      description: '`balance_due`, `deposit_held` and `settlement` are null for a
        member who may not view billing.'
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/LeaseStatus'
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        tenant_member:
          type: string
          format: uuid
        tenant_name:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        remaining_days:
          type: integer
          nullable: true
        is_current:
          type: boolean
          description: Whether the lease is active and has started.
        is_terminated:
          type: boolean
          description: Whether `end_date` is an agreed move-out.
        is_cancelled:
          type: boolean
        is_expiring:
          type: boolean
        currency:
          type: string
        rent:
          type: string
          format: decimal
          readOnly: true
        frequency:
          $ref: '#/components/schemas/RentFrequency'
        time_zone:
          type: string
        other_tenant_names:
          type: array
          items:
            type: string
        landlord_name:
          type: string
        billing_start_date:
          type: string
          format: date
          nullable: true
        day_of_period:
          type: integer
        is_prorated:
          type: boolean
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRule'
          nullable: true
        deposit:
          type: string
          format: decimal
          readOnly: true
        clauses:
          type: array
          items:
            $ref: '#/components/schemas/ClauseText'
        rent_history:
          type: array
          items:
            $ref: '#/components/schemas/RentStep'
        billing_account:
          type: string
          format: uuid
          nullable: true
        document:
          type: string
          format: uuid
          nullable: true
        balance_due:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        deposit_held:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        settlement:
          allOf:
          - $ref: '#/components/schemas/DepositSettlement'
          nullable: true
        actions:
          type: array
          items:
            $ref: '#/components/schemas/LeaseAction'
      required:
      - actions
      - balance_due
      - billing_account
      - billing_start_date
      - clauses
      - currency
      - day_of_period
      - deposit
      - deposit_held
      - document
      - end_date
      - frequency
      - id
      - is_cancelled
      - is_current
      - is_expiring
      - is_prorated
      - is_terminated
      - landlord_name
      - late_fee_rule
      - other_tenant_names
      - property
      - property_name
      - remaining_days
      - rent
      - rent_history
      - settlement
      - start_date
      - status
      - tax_percent
      - tenant_member
      - tenant_name
      - time_zone
      - unit
      - unit_label
    LeaseStatus:
      enum:
      - draft
      - active
      - expired
      - ended
      type: string
    LedgerAccount:
      enum:
      - income
      - expense
      - deposit
      - fund
      - tax
      type: string
    LedgerEntry:
      type: object
      description: A positive amount raises its account, and a correction is negative.
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
          nullable: true
        unit_label:
          type: string
          nullable: true
        account:
          $ref: '#/components/schemas/LedgerAccount'
        category:
          type: string
        category_name:
          type: string
          readOnly: true
        description:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
        fx_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
        base_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: Null while the rate is pending.
        source_type:
          $ref: '#/components/schemas/RecordType'
        source_id:
          type: string
          format: uuid
      required:
      - account
      - amount
      - base_amount
      - category
      - category_name
      - currency
      - date
      - description
      - fx_rate
      - id
      - property
      - property_name
      - source_id
      - source_type
      - unit
      - unit_label
    LedgerStatus:
      type: object
      properties:
        closed_through_date:
          type: string
          format: date
          nullable: true
        currencies:
          type: array
          items:
            type: string
          description: The foreign currencies in use.
        missing_rates:
          type: array
          items:
            $ref: '#/components/schemas/MissingRate'
      required:
      - closed_through_date
      - currencies
      - missing_rates
    LikelyMatch:
      type: object
      properties:
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          readOnly: true
          description: Positive for money received.
        currency:
          type: string
        description:
          type: string
        counterparty_name:
          type: string
        id:
          type: string
          format: uuid
          description: The bank line.
        account:
          $ref: '#/components/schemas/BankPayer'
      required:
      - account
      - amount
      - counterparty_name
      - currency
      - date
      - description
      - id
    LikelyMatchList:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/LikelyMatch'
      required:
      - matches
    MarketRent:
      type: object
      properties:
        property_name:
          type: string
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: Per square metre and month.
      required:
      - amount
      - currency
      - property_name
    MatchBankLineRequest:
      type: object
      properties:
        parts:
          type: array
          items:
            $ref: '#/components/schemas/BankLinePartRequest'
          maxItems: 200
        payment:
          type: string
          format: uuid
        payment_report:
          type: string
          format: uuid
    MatchReason:
      enum:
      - reference
      - similar_reference
      - unit_label
      - payer_name
      - amount
      type: string
    MatchedPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        payer_name:
          type: string
          nullable: true
        property_name:
          type: string
        unit_label:
          type: string
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        reversal_date:
          type: string
          format: date
          nullable: true
        is_linked:
          type: boolean
          description: Undoing the match keeps it.
      required:
      - amount
      - currency
      - date
      - id
      - is_linked
      - payer_name
      - property_name
      - reversal_date
      - unit_label
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
        content_type:
          type: string
        byte_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - byte_count
      - content_type
      - file_name
      - id
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        has_login:
          type: boolean
          readOnly: true
      required:
      - display_name
      - email
      - has_login
      - id
      - phone
      - role
    MemberDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        has_login:
          type: boolean
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/MemberStatus'
          readOnly: true
        unit_name:
          type: string
          nullable: true
          description: The first unit that they rent or own.
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        properties:
          type: array
          items:
            $ref: '#/components/schemas/MemberProperty'
          nullable: true
          readOnly: true
          description: Null unless they are limited to properties.
        units:
          type: array
          items:
            $ref: '#/components/schemas/MemberUnit'
          readOnly: true
        invitation:
          allOf:
          - $ref: '#/components/schemas/Invitation'
          nullable: true
        can_manage:
          type: boolean
          readOnly: true
          description: Whether you may invite, edit and remove them.
      required:
      - can_manage
      - display_name
      - email
      - has_login
      - id
      - invitation
      - permissions
      - phone
      - properties
      - role
      - status
      - unit_name
      - units
    MemberProperty:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    MemberRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        has_login:
          type: boolean
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/MemberStatus'
          readOnly: true
        unit_name:
          type: string
          nullable: true
          description: The first unit that they rent or own.
      required:
      - display_name
      - email
      - has_login
      - id
      - phone
      - role
      - status
      - unit_name
    MemberStatus:
      enum:
      - joined
      - invited
      - invitation_expired
      - not_invited
      type: string
    MemberUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 40
        property_name:
          type: string
      required:
      - id
      - label
      - property_name
    Membership:
      type: object
      description: One of the signed-in user's own memberships.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          $ref: '#/components/schemas/Role'
        display_name:
          type: string
          maxLength: 120
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        is_property_limited:
          type: boolean
        portfolio:
          type: string
          format: uuid
        portfolio_name:
          type: string
        portfolio_type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
        time_zone:
          type: string
      required:
      - base_currency
      - display_name
      - id
      - is_property_limited
      - permissions
      - portfolio
      - portfolio_name
      - portfolio_type
      - role
      - time_zone
    MessageChannel:
      enum:
      - in_app
      - email
      - sms
      type: string
    MessageTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        portfolio:
          type: string
          format: uuid
        default_key:
          type: string
        name:
          type: string
          maxLength: 120
        channel:
          $ref: '#/components/schemas/TemplateChannel'
        subject:
          type: string
        body:
          type: string
        is_built_in:
          type: boolean
          readOnly: true
        is_edited:
          type: boolean
          readOnly: true
      required:
      - body
      - channel
      - default_key
      - id
      - is_built_in
      - is_edited
      - name
      - portfolio
      - subject
    MeterReadingRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        previous_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          description: Defaults to 0.
        current_reading:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
      required:
      - current_reading
      - unit
    Milestone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        currency:
          type: string
        time_zone:
          type: string
        name:
          type: string
        expected_date:
          type: string
          format: date
          nullable: true
        completed_date:
          type: string
          format: date
          nullable: true
        buyer_count:
          type: integer
        total_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - buyer_count
      - completed_date
      - currency
      - expected_date
      - id
      - name
      - property
      - property_name
      - time_zone
      - total_amount
    MissingRate:
      type: object
      properties:
        currency:
          type: string
        date:
          type: string
          format: date
          description: The earliest date that needs a rate.
        entry_count:
          type: integer
          description: Zero when only today's rate is missing.
      required:
      - currency
      - date
      - entry_count
    MonthBalance:
      type: object
      properties:
        month:
          type: string
          format: date
        balance:
          type: string
          format: decimal
          readOnly: true
      required:
      - balance
      - month
    MonthCollections:
      type: object
      properties:
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        due_amount:
          type: string
          format: decimal
          readOnly: true
        forecast_amount:
          type: string
          format: decimal
          readOnly: true
        total_amount:
          type: string
          format: decimal
          readOnly: true
        month:
          type: string
          format: date
          description: The first day of the month.
      required:
      - due_amount
      - forecast_amount
      - month
      - paid_amount
      - total_amount
    Movement:
      type: object
      description: One line of a statement. A positive amount or balance is owed by
        the payer.
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/MovementType'
        date:
          type: string
          format: date
        title:
          type: string
        detail:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        balance:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        payer_name:
          type: string
          nullable: true
        record_type:
          $ref: '#/components/schemas/RecordType'
        record_id:
          type: string
          format: uuid
      required:
      - amount
      - balance
      - billing_account
      - currency
      - date
      - detail
      - id
      - payer_name
      - record_id
      - record_type
      - title
      - type
    MovementType:
      enum:
      - invoice
      - late_fee
      - adjustment
      - payment
      - reversal
      - refund
      type: string
    NamedCode:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    NewSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - id
      - token
      - user
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/NotificationType'
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        record_type:
          $ref: '#/components/schemas/RecordType'
        record_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
          readOnly: true
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - created_at
      - id
      - read_at
      - record_id
      - record_type
      - title
      - type
    NotificationChannel:
      enum:
      - in_app
      - push
      - email
      - sms
      type: string
    NotificationPreference:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/NotificationType'
        channels:
          type: array
          items:
            $ref: '#/components/schemas/NotificationChannel'
      required:
      - channels
      - type
    NotificationPreferenceRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/NotificationType'
        channels:
          type: array
          items:
            $ref: '#/components/schemas/NotificationChannel'
      required:
      - channels
      - type
    NotificationType:
      enum:
      - invoices
      - payments
      - reminders
      - maintenance
      - leases
      - announcements
      - devices
      type: string
    OneTimeCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - code
    OperatingActuals:
      type: object
      properties:
        currency:
          type: string
        budget_amount:
          type: string
          format: decimal
          readOnly: true
        collected_amount:
          type: string
          format: decimal
          readOnly: true
        spent_amount:
          type: string
          format: decimal
          readOnly: true
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategorySpending'
        remaining_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - budget_amount
      - categories
      - collected_amount
      - currency
      - remaining_amount
      - spent_amount
    PaginatedActivityEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedAnnouncementList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedAssistantMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssistantMessage'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedBankImportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BankImport'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedBankLineList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BankLine'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedBillingAccountList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BillingAccount'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedBudgetList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Budget'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedChargeScheduleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChargeSchedule'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedClauseList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Clause'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedCostAllocationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CostAllocation'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedCostShareDetailList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CostShareDetail'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDeliveryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Delivery'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDeviceCommandLogList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceCommandLog'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDeviceRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDeviceScheduleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceSchedule'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDocumentRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedExchangeRateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExchangeRate'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedExpenseList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedInboxMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxMessage'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedInvoiceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedLeaseList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lease'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedLedgerEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMemberRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MemberRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMembershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMilestoneList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Milestone'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMovementList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPayerArrearsList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayerArrears'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPayerChangeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayerChange'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPayerDepositList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayerDeposit'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPaymentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPaymentPlanList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentPlan'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPaymentReportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentReport'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPlanTemplateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlanTemplate'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPropertyRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PropertyRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRefundList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRentRollRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RentRollRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedShareLinkList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShareLink'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedSignedInDeviceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SignedInDevice'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedUnitGridCellList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnitGridCell'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedUnitList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedWorkOrderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - password
    PatchedChangeSlaRequest:
      type: object
      properties:
        urgency:
          $ref: '#/components/schemas/WorkOrderUrgency'
        sla_hours:
          type: integer
          maximum: 8760
          minimum: 1
    PatchedDeviceScheduleInputRequest:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: Monday is 1.'
          maxItems: 7
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: HH:mm in the property's time zone.
        action:
          $ref: '#/components/schemas/DeviceAction'
    PatchedDocumentFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        property:
          type: string
          format: uuid
          nullable: true
          description: Ignored when there is a `unit`.
        unit:
          type: string
          format: uuid
          nullable: true
        is_visible_to_payer:
          type: boolean
    PatchedPortfolioSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        base_currency:
          type: string
          minLength: 1
        time_zone:
          type: string
          minLength: 1
        language:
          $ref: '#/components/schemas/Language'
    PatchedPropertyInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          minLength: 1
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
          minLength: 1
        jurisdiction:
          type: string
        payment_instructions:
          type: string
          maxLength: 2000
    PatchedUpdateDeviceRequest:
      type: object
      description: The settings that a request and a response give in the same form.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        protocol:
          $ref: '#/components/schemas/DeviceProtocol'
        mqtt_channel:
          oneOf:
          - type: string
            maxLength: 64
            pattern: ^[-a-zA-Z0-9_]+$
          - type: string
            maxLength: 0
        max_run_minutes:
          type: integer
          maximum: 10080
          minimum: 1
          nullable: true
        reading_unit:
          type: string
          maxLength: 16
        empty_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        full_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        capacity_litres:
          type: integer
          maximum: 1000000000
          minimum: 1
          nullable: true
        low_level_percent:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        usage_baseline:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: 0.001
          nullable: true
        tank:
          type: string
          format: uuid
          nullable: true
    PatchedUpdateMemberRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
          description: Defaults to the role's preset.
        properties:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for all properties.
    PatchedUpdateMilestoneRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        expected_date:
          type: string
          format: date
          nullable: true
    PatchedUpdateTemplateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
    PatchedUpdateUnitRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        floor:
          type: integer
          maximum: 300
          minimum: -20
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
        effective_date:
          type: string
          format: date
          description: The last billed day of the replaced tenant or owner. Defaults
            to today.
    PatchedUpdateUserRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        language:
          $ref: '#/components/schemas/Language'
        display_currency:
          type: string
          description: Empty for each portfolio's base currency.
        biometric_enabled:
          type: boolean
    PayerArrears:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The billing account.
        unit_label:
          type: string
        property_name:
          type: string
        currency:
          type: string
        payer_name:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
        oldest_due_date:
          type: string
          format: date
        invoice_count:
          type: integer
      required:
      - amount
      - currency
      - id
      - invoice_count
      - oldest_due_date
      - payer_name
      - property_name
      - unit_label
    PayerChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_role:
          $ref: '#/components/schemas/PayerRole'
        member:
          type: string
          format: uuid
          nullable: true
        member_name:
          type: string
          nullable: true
        effective_date:
          type: string
          format: date
      required:
      - effective_date
      - id
      - member
      - member_name
      - payer_role
      - unit
      - unit_label
    PayerDeposit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unit_label:
          type: string
        property_name:
          type: string
        currency:
          type: string
        payer_name:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - currency
      - id
      - payer_name
      - property_name
      - unit_label
    PayerRole:
      enum:
      - tenant
      - owner
      type: string
    Payment:
      type: object
      description: Money received, or a credit that settles invoices as money does.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        number:
          type: string
          nullable: true
          description: The receipt number. Only money has a receipt.
        kind:
          $ref: '#/components/schemas/PaymentKind'
        paid_by_name:
          type: string
        reversal_date:
          type: string
          format: date
          nullable: true
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
      required:
      - allocations
      - amount
      - billing_account
      - currency
      - date
      - id
      - kind
      - method
      - number
      - paid_by_name
      - payer_name
      - property
      - property_name
      - reference
      - reversal_date
      - unit
      - unit_label
    PaymentDetail:
      type: object
      description: Money received, or a credit that settles invoices as money does.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        number:
          type: string
          nullable: true
          description: The receipt number. Only money has a receipt.
        kind:
          $ref: '#/components/schemas/PaymentKind'
        paid_by_name:
          type: string
        reversal_date:
          type: string
          format: date
          nullable: true
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
        fx_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
        unallocated_amount:
          type: string
          format: decimal
          readOnly: true
        reversal_reason:
          type: string
        recorded_by_name:
          type: string
          nullable: true
        receipt_emailed_at:
          type: string
          format: date-time
          nullable: true
        can_email:
          type: boolean
          readOnly: true
          description: Whether the receipt can be e-mailed to the payer.
        created_at:
          type: string
          format: date-time
      required:
      - allocations
      - amount
      - billing_account
      - can_email
      - created_at
      - currency
      - date
      - fx_rate
      - id
      - kind
      - method
      - number
      - paid_by_name
      - payer_name
      - property
      - property_name
      - receipt_emailed_at
      - recorded_by_name
      - reference
      - reversal_date
      - reversal_reason
      - unallocated_amount
      - unit
      - unit_label
    PaymentKind:
      enum:
      - money
      - applied_deposit
      - opening_credit
      - write_off
      type: string
    PaymentMethod:
      enum:
      - bank
      - cash
      - card
      - other
      type: string
    PaymentPlan:
      type: object
      description: The fields that a row gets from `annotate_names`, and its keys.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        total_price:
          type: string
          format: decimal
          readOnly: true
        status:
          $ref: '#/components/schemas/SaleStatus'
        collections:
          $ref: '#/components/schemas/SaleCollections'
      required:
      - billing_account
      - collections
      - currency
      - id
      - payer_name
      - property
      - property_name
      - status
      - total_price
      - unit
      - unit_label
    PaymentPlanDetail:
      type: object
      description: The fields that a row gets from `annotate_names`, and its keys.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        total_price:
          type: string
          format: decimal
          readOnly: true
        status:
          $ref: '#/components/schemas/SaleStatus'
        collections:
          $ref: '#/components/schemas/SaleCollections'
        buyer_member:
          type: string
          format: uuid
        credit_amount:
          type: string
          format: decimal
          readOnly: true
        time_zone:
          type: string
        booking_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        cancellation_reason:
          type: string
        kept_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        refund_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRule'
          nullable: true
        stages:
          type: array
          items:
            $ref: '#/components/schemas/Stage'
      required:
      - billing_account
      - booking_date
      - buyer_member
      - cancellation_reason
      - collections
      - credit_amount
      - currency
      - end_date
      - id
      - kept_amount
      - late_fee_rule
      - payer_name
      - property
      - property_name
      - refund_amount
      - stages
      - status
      - time_zone
      - total_price
      - unit
      - unit_label
    PaymentPreview:
      type: object
      description: The allocations of a payment, and its account's figures after it.
      properties:
        currency:
          type: string
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
        balance_due:
          type: string
          format: decimal
          readOnly: true
        credit_amount:
          type: string
          format: decimal
          readOnly: true
        is_duplicate:
          type: boolean
          description: The account has a payment with this date and amount.
      required:
      - allocations
      - balance_due
      - credit_amount
      - currency
      - is_duplicate
    PaymentReport:
      type: object
      description: A payer's claim to have paid.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        status:
          $ref: '#/components/schemas/PaymentReportStatus'
        decline_reason:
          type: string
      required:
      - amount
      - billing_account
      - currency
      - date
      - decline_reason
      - id
      - method
      - payer_name
      - property
      - property_name
      - reference
      - status
      - unit
      - unit_label
    PaymentReportDetail:
      type: object
      description: A payer's claim to have paid.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        status:
          $ref: '#/components/schemas/PaymentReportStatus'
        decline_reason:
          type: string
        proof:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/ReceiptSummary'
          nullable: true
        matching_payment:
          allOf:
          - $ref: '#/components/schemas/ReceiptSummary'
          nullable: true
          readOnly: true
          description: A recorded payment that a pending report may repeat.
        created_at:
          type: string
          format: date-time
      required:
      - amount
      - billing_account
      - created_at
      - currency
      - date
      - decline_reason
      - id
      - matching_payment
      - method
      - payer_name
      - payment
      - proof
      - property
      - property_name
      - reference
      - status
      - unit
      - unit_label
    PaymentReportStatus:
      enum:
      - pending
      - confirmed
      - declined
      - withdrawn
      type: string
    PendingCommand:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        'on':
          type: boolean
        level:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - id
      - level
      - 'on'
    PeriodProfit:
      type: object
      properties:
        income:
          type: string
          format: decimal
          readOnly: true
        expense:
          type: string
          format: decimal
          readOnly: true
        profit:
          type: string
          format: decimal
          readOnly: true
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
      required:
      - end_date
      - expense
      - income
      - profit
      - start_date
    Permission:
      enum:
      - view_properties
      - manage_properties
      - view_billing
      - manage_billing
      - record_payments
      - view_finances
      - manage_finances
      - view_maintenance
      - manage_maintenance
      - approve_quotes
      - view_leases
      - manage_leases
      - send_messages
      - view_devices
      - control_devices
      - manage_devices
      - use_assistant
      - manage_members
      - view_activity
      - manage_portfolio
      - view_own_account
      - request_maintenance
      - perform_jobs
      type: string
    PermissionPrerequisite:
      type: object
      properties:
        permission:
          $ref: '#/components/schemas/Permission'
        prerequisite:
          $ref: '#/components/schemas/Permission'
      required:
      - permission
      - prerequisite
    PlanTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        stages:
          type: array
          items:
            $ref: '#/components/schemas/TemplateStage'
      required:
      - id
      - name
      - stages
    PortfolioSettings:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        base_currency:
          type: string
        time_zone:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        is_base_currency_locked:
          type: boolean
          readOnly: true
      required:
      - base_currency
      - id
      - is_base_currency_locked
      - language
      - name
      - time_zone
    PortfolioType:
      enum:
      - rental
      - association
      - developer
      type: string
    PreviewBudgetRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
          description: The first due date, and the first day of the budget's year.
        operating_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        sinking_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        method:
          $ref: '#/components/schemas/BudgetSplitMethod'
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
      required:
      - frequency
      - method
      - operating_amount
      - property
      - sinking_amount
      - start_date
    PreviewCostAllocationRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        method:
          $ref: '#/components/schemas/SplitMethod'
        units:
          type: array
          items:
            type: string
            format: uuid
          description: Defaults to every unit.
        readings:
          type: array
          items:
            $ref: '#/components/schemas/MeterReadingRequest'
        total_consumption:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
          description: Defaults to the metered total.
      required:
      - amount
      - method
      - property
    PreviewRentIncreasesRequest:
      type: object
      properties:
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
          description: Of the rent in force on the day before `effective_date`.
        effective_date:
          type: string
          format: date
        property:
          type: string
          format: uuid
      required:
      - effective_date
      - percent
      - property
    PreviewTemplateRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - body
      - unit
    PreviewedInvoice:
      type: object
      properties:
        title:
          type: string
        due_date:
          type: string
          format: date
        overdue_date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        charge_amount:
          type: string
          format: decimal
          readOnly: true
        tax_amount:
          type: string
          format: decimal
          readOnly: true
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - charge_amount
      - due_date
      - late_fee_amount
      - overdue_date
      - status
      - tax_amount
      - title
    PrintableDocument:
      type: object
      description: The HTML from which the app makes a PDF.
      properties:
        file_name:
          type: string
        html:
          type: string
      required:
      - file_name
      - html
    ProfitAndLoss:
      type: object
      description: 'On a cash basis: money counts on the day that it is received or
        paid.'
      properties:
        income:
          type: string
          format: decimal
          readOnly: true
        expense:
          type: string
          format: decimal
          readOnly: true
        profit:
          type: string
          format: decimal
          readOnly: true
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        previous:
          $ref: '#/components/schemas/PeriodProfit'
        months:
          type: array
          items:
            $ref: '#/components/schemas/PeriodProfit'
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
        properties:
          type: array
          items:
            $ref: '#/components/schemas/PropertyProfit'
          description: Empty unless the report is of the portfolio.
        units:
          type: array
          items:
            $ref: '#/components/schemas/UnitProfit'
          description: Empty unless the report is of one property.
        tax_amount:
          type: string
          format: decimal
          readOnly: true
          description: Tax collected, which is not income.
      required:
      - categories
      - currency
      - display_currency
      - end_date
      - expense
      - income
      - months
      - previous
      - profit
      - properties
      - rate_pending_count
      - start_date
      - tax_amount
      - units
    Property:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          maxLength: 3
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
        jurisdiction:
          type: string
        payment_instructions:
          type: string
        archived_at:
          type: string
          format: date-time
          nullable: true
      required:
      - address_text
      - archived_at
      - currency
      - id
      - jurisdiction
      - kind
      - name
      - payment_instructions
      - time_zone
    PropertyInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          minLength: 1
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
          minLength: 1
        jurisdiction:
          type: string
        payment_instructions:
          type: string
          maxLength: 2000
      required:
      - kind
      - name
    PropertyKind:
      enum:
      - residential
      - commercial
      - mixed
      type: string
    PropertyOverview:
      type: object
      description: An amount is null for a member who may not view it.
      properties:
        property:
          $ref: '#/components/schemas/Property'
        unit_count:
          type: integer
        occupied_unit_count:
          type: integer
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        month:
          type: string
          format: date
          description: The first day of the month that `profit_amount` covers.
        profit_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        profit_currency:
          type: string
        rate_pending_count:
          type: integer
      required:
      - month
      - occupied_unit_count
      - overdue_amount
      - profit_amount
      - profit_currency
      - property
      - rate_pending_count
      - unit_count
    PropertyProfit:
      type: object
      properties:
        income:
          type: string
          format: decimal
          readOnly: true
        expense:
          type: string
          format: decimal
          readOnly: true
        profit:
          type: string
          format: decimal
          readOnly: true
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/PropertyKind'
        unit_count:
          type: integer
      required:
      - expense
      - id
      - income
      - kind
      - name
      - profit
      - unit_count
    PropertyRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          maxLength: 3
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
        jurisdiction:
          type: string
        payment_instructions:
          type: string
        archived_at:
          type: string
          format: date-time
          nullable: true
        unit_count:
          type: integer
        occupied_unit_count:
          type: integer
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: Null for a member who may not view billing.
        rate_pending_count:
          type: integer
      required:
      - address_text
      - archived_at
      - currency
      - id
      - jurisdiction
      - kind
      - name
      - occupied_unit_count
      - overdue_amount
      - payment_instructions
      - rate_pending_count
      - time_zone
      - unit_count
    PushTokenRequest:
      type: object
      properties:
        device_token:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - device_token
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        vendor_member:
          type: string
          format: uuid
        vendor_name:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        note:
          type: string
        status:
          $ref: '#/components/schemas/QuoteStatus'
      required:
      - amount
      - id
      - note
      - status
      - vendor_member
      - vendor_name
    QuoteStatus:
      enum:
      - requested
      - pending
      - approved
      - declined
      type: string
    RateImport:
      type: object
      properties:
        added_count:
          type: integer
        skipped_count:
          type: integer
          description: Quotes whose currency and date already had a rate.
        converted_entry_count:
          type: integer
      required:
      - added_count
      - converted_entry_count
      - skipped_count
    Readiness:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ReceiptSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          readOnly: true
        currency:
          type: string
          maxLength: 3
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reversal_date:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - currency
      - date
      - id
      - method
      - number
      - reversal_date
    RecipientCount:
      type: object
      properties:
        recipient_count:
          type: integer
      required:
      - recipient_count
    RecipientStatus:
      enum:
      - pending
      - sent
      - failed
      - skipped
      type: string
    RecipientWarning:
      type: object
      properties:
        code:
          type: string
        description:
          type: string
        channel:
          allOf:
          - $ref: '#/components/schemas/MessageChannel'
          nullable: true
        recipient_count:
          type: integer
        names:
          type: array
          items:
            type: string
          description: The first 50.
      required:
      - channel
      - code
      - description
      - names
      - recipient_count
    RecordExpenseRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        unit:
          type: string
          format: uuid
          nullable: true
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        date:
          type: string
          format: date
        description:
          type: string
          maxLength: 200
        currency:
          type: string
          minLength: 1
        fx_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
        uses_fund:
          type: boolean
          description: Post it to the sinking fund.
        bill:
          type: string
          format: uuid
          nullable: true
        frequency:
          $ref: '#/components/schemas/ExpenseFrequency'
        end_date:
          type: string
          format: date
          nullable: true
          description: The last day on which it may repeat.
      required:
      - amount
      - category
      - date
      - property
    RecordPaymentRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        fx_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
        reference:
          type: string
          maxLength: 200
        unit:
          type: string
          format: uuid
        billing_account:
          type: string
          format: uuid
          nullable: true
        invoice:
          type: string
          format: uuid
          nullable: true
        currency:
          type: string
          minLength: 1
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        paid_by_name:
          type: string
          maxLength: 120
        email_receipt:
          type: boolean
          description: If it cannot be sent, the payment is recorded with no `receipt_emailed_at`.
      required:
      - amount
      - date
      - method
      - unit
    RecordRefundRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        fx_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,16})?$
          nullable: true
        reference:
          type: string
          maxLength: 200
        billing_account:
          type: string
          format: uuid
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reason:
          type: string
          maxLength: 500
      required:
      - amount
      - billing_account
    RecordType:
      enum:
      - portfolio
      - member
      - property
      - unit
      - billing_account
      - charge_schedule
      - invoice
      - payment
      - payment_report
      - refund
      - expense
      - exchange_rate
      - lease
      - document
      - work_order
      - payment_plan
      - fund
      - budget
      - cost_allocation
      - announcement
      - bank_import
      - device
      type: string
    ReferenceData:
      type: object
      properties:
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/NamedCode'
        time_zones:
          type: array
          items:
            $ref: '#/components/schemas/NamedCode'
      required:
      - currencies
      - time_zones
    Refund:
      type: object
      description: Money paid back to the payer.
      properties:
        id:
          type: string
          format: uuid
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        reason:
          type: string
        is_deposit:
          type: boolean
      required:
      - amount
      - billing_account
      - currency
      - date
      - id
      - is_deposit
      - method
      - payer_name
      - property
      - property_name
      - reason
      - reference
      - unit
      - unit_label
    RegisterDeviceRequest:
      type: object
      description: The settings that a request and a response give in the same form.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        protocol:
          $ref: '#/components/schemas/DeviceProtocol'
        mqtt_channel:
          oneOf:
          - type: string
            maxLength: 64
            pattern: ^[-a-zA-Z0-9_]+$
          - type: string
            maxLength: 0
        max_run_minutes:
          type: integer
          maximum: 10080
          minimum: 1
          nullable: true
        reading_unit:
          type: string
          maxLength: 16
        empty_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        full_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        capacity_litres:
          type: integer
          maximum: 1000000000
          minimum: 1
          nullable: true
        low_level_percent:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        usage_baseline:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: 0.001
          nullable: true
        tank:
          type: string
          format: uuid
          nullable: true
        property:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DeviceKind'
        sensor_type:
          allOf:
          - $ref: '#/components/schemas/SensorType'
          nullable: true
      required:
      - kind
      - name
      - property
    RegisterRequest:
      type: object
      properties:
        device_name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
        display_name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - display_name
      - email
      - password
    RegisteredDevice:
      type: object
      description: The settings that a request and a response give in the same form.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/DeviceKind'
        sensor_type:
          allOf:
          - $ref: '#/components/schemas/SensorType'
          nullable: true
        property:
          type: string
          format: uuid
        property_name:
          type: string
        online:
          type: boolean
          readOnly: true
        last_seen:
          type: string
          format: date-time
          nullable: true
        state:
          allOf:
          - $ref: '#/components/schemas/DeviceState'
          nullable: true
        switched_at:
          type: string
          format: date-time
          nullable: true
        is_locked:
          type: boolean
        last_command:
          allOf:
          - $ref: '#/components/schemas/DeviceCommand'
          nullable: true
        reading:
          allOf:
          - $ref: '#/components/schemas/DeviceReading'
          nullable: true
        level_percent:
          type: number
          format: double
          nullable: true
          readOnly: true
        volume_litres:
          type: integer
          nullable: true
          readOnly: true
        capacity_litres:
          type: integer
          nullable: true
        recent_levels:
          type: array
          items:
            type: number
            format: double
          readOnly: true
        is_low:
          type: boolean
          readOnly: true
        daily_usage:
          type: number
          format: double
          nullable: true
        has_abnormal_usage:
          type: boolean
          readOnly: true
        protocol:
          $ref: '#/components/schemas/DeviceProtocol'
        mqtt_channel:
          oneOf:
          - type: string
            maxLength: 64
            pattern: ^[-a-zA-Z0-9_]+$
          - type: string
            maxLength: 0
        max_run_minutes:
          type: integer
          maximum: 10080
          minimum: 1
          nullable: true
        reading_unit:
          type: string
          maxLength: 16
        empty_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        full_distance_cm:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
          nullable: true
        low_level_percent:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        usage_baseline:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: 0.001
          nullable: true
        time_zone:
          type: string
        mqtt_topic:
          type: string
        report_url:
          type: string
          readOnly: true
        tank:
          type: string
          format: uuid
          nullable: true
        tank_device:
          allOf:
          - $ref: '#/components/schemas/DeviceRow'
          nullable: true
        has_unconfirmed_stop:
          type: boolean
        device_key:
          type: string
          nullable: true
          description: Null when the request is a replay.
      required:
      - capacity_litres
      - daily_usage
      - device_key
      - empty_distance_cm
      - full_distance_cm
      - has_abnormal_usage
      - has_unconfirmed_stop
      - id
      - is_locked
      - is_low
      - kind
      - last_command
      - last_seen
      - level_percent
      - low_level_percent
      - max_run_minutes
      - mqtt_channel
      - mqtt_topic
      - name
      - online
      - property
      - property_name
      - protocol
      - reading
      - reading_unit
      - recent_levels
      - report_url
      - sensor_type
      - state
      - switched_at
      - tank
      - tank_device
      - time_zone
      - usage_baseline
      - volume_litres
    RegulationWarning:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        summary:
          type: string
        legal_citation:
          type: string
        source_url:
          type: string
      required:
      - code
      - legal_citation
      - message
      - source_url
      - summary
    ReminderKind:
      enum:
      - before_due
      - on_due
      - after_due
      - second_notice
      type: string
    ReminderRule:
      type: object
      properties:
        portfolio:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/ReminderKind'
        name:
          type: string
          readOnly: true
        is_enabled:
          type: boolean
        day_count:
          type: integer
          maximum: 365
          minimum: 0
        channels:
          type: array
          items:
            $ref: '#/components/schemas/MessageChannel'
      required:
      - channels
      - day_count
      - is_enabled
      - kind
      - name
      - portfolio
    RenewLeaseRequest:
      type: object
      properties:
        end_date:
          type: string
          format: date
          nullable: true
          description: Null removes the end date.
        rent:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
      required:
      - end_date
    RentFrequency:
      enum:
      - monthly
      - quarterly
      - yearly
      type: string
    RentIncrease:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The charge schedule.
        unit_label:
          type: string
        payer_name:
          type: string
          nullable: true
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        new_amount:
          type: string
          format: decimal
          readOnly: true
        has_planned_change:
          type: boolean
          description: Whether the rent already changes after today, or on or after
            `effective_date`.
      required:
      - amount
      - currency
      - has_planned_change
      - id
      - new_amount
      - payer_name
      - unit_label
    RentIncreasePreview:
      type: object
      properties:
        increases:
          type: array
          items:
            $ref: '#/components/schemas/RentIncrease'
      required:
      - increases
    RentRollRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unit_label:
          type: string
        property_name:
          type: string
        currency:
          type: string
        tenant_name:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UnitStatus'
        monthly_rent:
          type: string
          format: decimal
          readOnly: true
          nullable: true
      required:
      - currency
      - id
      - monthly_rent
      - property_name
      - status
      - tenant_name
      - unit_label
    RentRollSummary:
      type: object
      properties:
        currency:
          type: string
          description: The base currency, in which the amounts are given.
        rate_pending_count:
          type: integer
          description: Records left out for lack of an exchange rate.
        display_currency:
          allOf:
          - $ref: '#/components/schemas/DisplayCurrency'
          nullable: true
          readOnly: true
        monthly_rent:
          type: string
          format: decimal
          readOnly: true
        unit_count:
          type: integer
        occupied_unit_count:
          type: integer
      required:
      - currency
      - display_currency
      - monthly_rent
      - occupied_unit_count
      - rate_pending_count
      - unit_count
    RentStep:
      type: object
      properties:
        effective_date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - effective_date
    RentTermsRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        rent:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        frequency:
          $ref: '#/components/schemas/RentFrequency'
        deposit:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
      required:
      - rent
      - unit
    ReportPaymentRequest:
      type: object
      properties:
        billing_account:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
          maxLength: 200
        proof:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - billing_account
      - date
      - method
    RequestQuotesRequest:
      type: object
      properties:
        vendor_members:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - vendor_members
    ResetPasswordRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 2000
        device_name:
          type: string
          maxLength: 120
        new_password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
      - new_password
    ReverseExpenseRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - reason
    ReviewReason:
      enum:
      - several_accounts
      - other_currency
      - future_date
      - before_first_charge
      - bank_reversal
      - similar_payment
      - similar_line
      type: string
    Role:
      enum:
      - owner
      - manager
      - staff
      - coowner
      - vendor
      - tenant
      - unit_owner
      type: string
    RolePreset:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        is_adjustable:
          type: boolean
          description: Whether permissions and properties can be chosen.
      required:
      - is_adjustable
      - permissions
      - role
    RoleRules:
      type: object
      properties:
        presets:
          type: array
          items:
            $ref: '#/components/schemas/RolePreset'
        prerequisites:
          type: array
          items:
            $ref: '#/components/schemas/PermissionPrerequisite'
      required:
      - prerequisites
      - presets
    RowIssue:
      type: object
      properties:
        row_number:
          type: integer
        column:
          type: string
        message:
          type: string
      required:
      - column
      - message
      - row_number
    SaleCollections:
      type: object
      properties:
        currency:
          type: string
        collected_amount:
          type: string
          format: decimal
          readOnly: true
        due_amount:
          type: string
          format: decimal
          readOnly: true
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
        upcoming_amount:
          type: string
          format: decimal
          readOnly: true
        total_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - collected_amount
      - currency
      - due_amount
      - overdue_amount
      - total_amount
      - upcoming_amount
    SaleStatus:
      enum:
      - reserved
      - sold
      - handed_over
      - cancelled
      type: string
    SalesSummary:
      type: object
      properties:
        available_count:
          type: integer
        reserved_count:
          type: integer
        sold_count:
          type: integer
        collections:
          type: array
          items:
            $ref: '#/components/schemas/SaleCollections'
      required:
      - available_count
      - collections
      - reserved_count
      - sold_count
    SaveLeaseRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        rent:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        frequency:
          $ref: '#/components/schemas/RentFrequency'
        deposit:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
        tenant_member:
          type: string
          format: uuid
        other_tenant_names:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 10
        landlord_name:
          type: string
          maxLength: 120
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        billing_start_date:
          type: string
          format: date
          nullable: true
          description: Defaults to `start_date`, or to the next due date if that is
            over 31 days ago.
        day_of_period:
          type: integer
          maximum: 28
          minimum: 1
        tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        is_prorated:
          type: boolean
        clauses:
          type: array
          items:
            $ref: '#/components/schemas/ClauseTextRequest'
          maxItems: 60
      required:
      - rent
      - start_date
      - tenant_member
      - unit
    SearchGroup:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/SearchResultType'
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        has_more:
          type: boolean
      required:
      - has_more
      - results
      - type
    SearchResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        subtitle:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
          nullable: true
      required:
      - amount
      - currency
      - id
      - subtitle
      - title
    SearchResultType:
      enum:
      - property
      - unit
      - member
      - invoice
      - work_order
      - document
      type: string
    SearchResults:
      type: object
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/SearchGroup'
      required:
      - groups
    SendAnnouncementRequest:
      type: object
      properties:
        audience:
          $ref: '#/components/schemas/AudienceType'
        property:
          type: string
          format: uuid
          nullable: true
        units:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        channels:
          type: array
          items:
            $ref: '#/components/schemas/MessageChannel'
        subject:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        sms_body:
          type: string
          description: Defaults to `body`.
          maxLength: 10000
      required:
      - audience
      - body
      - channels
      - subject
    SendReminderRequest:
      type: object
      properties:
        channels:
          type: array
          items:
            $ref: '#/components/schemas/MessageChannel'
    SensorType:
      enum:
      - tank
      - meter
      - generic
      type: string
    SetMarketRentRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          nullable: true
          description: Per square metre and month. Null removes it.
      required:
      - amount
    SetReminderRuleRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ReminderKind'
        is_enabled:
          type: boolean
        day_count:
          type: integer
          maximum: 365
          minimum: 0
        channels:
          type: array
          items:
            $ref: '#/components/schemas/MessageChannel'
      required:
      - channels
      - day_count
      - is_enabled
      - kind
    SetRentLateFeeRequest:
      type: object
      properties:
        effective_date:
          type: string
          format: date
        late_fee_rule:
          allOf:
          - $ref: '#/components/schemas/LateFeeRuleRequest'
          nullable: true
      required:
      - effective_date
      - late_fee_rule
    SettleDepositRequest:
      type: object
      properties:
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/DeductionRequest'
          maxItems: 30
        writes_off_debt:
          type: boolean
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
          maxLength: 200
        date:
          type: string
          format: date
          description: The date of the refund. Defaults to today.
    SettledDeduction:
      type: object
      properties:
        description:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - description
    ShareLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          nullable: true
          readOnly: true
          description: Null in a replayed response.
        created_by_name:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - created_by_name
      - expires_at
      - id
      - url
    SignInCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
      required:
      - phone
    SignInRequest:
      type: object
      description: Takes `email` and `password`, or `phone` and `code`.
      properties:
        device_name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
          maxLength: 20
    SignedInDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        device_name:
          type: string
          maxLength: 120
        created_at:
          type: string
          format: date-time
          readOnly: true
        last_used_at:
          type: string
          format: date-time
        is_current:
          type: boolean
          readOnly: true
      required:
      - created_at
      - device_name
      - id
      - is_current
      - last_used_at
    SimilarTransfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        payer_name:
          type: string
          nullable: true
        property_name:
          type: string
        unit_label:
          type: string
        currency:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
        date:
          type: string
          format: date
      required:
      - amount
      - currency
      - date
      - id
      - payer_name
      - property_name
      - unit_label
    SplitMethod:
      enum:
      - equal
      - area
      - ownership_share
      - meter
      type: string
    Stage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        percent:
          type: string
          readOnly: true
        is_fixed_amount:
          type: boolean
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        late_fee_amount:
          type: string
          format: decimal
          readOnly: true
        outstanding_amount:
          type: string
          format: decimal
          readOnly: true
        status:
          $ref: '#/components/schemas/StageStatus'
        is_overdue:
          type: boolean
          readOnly: true
        due_date:
          type: string
          format: date
          nullable: true
        last_payment_date:
          type: string
          format: date
          nullable: true
        milestone:
          type: string
          format: uuid
          nullable: true
        milestone_name:
          type: string
          nullable: true
        days_after_milestone:
          type: integer
        invoice:
          type: string
          format: uuid
      required:
      - amount
      - days_after_milestone
      - due_date
      - id
      - invoice
      - is_fixed_amount
      - is_overdue
      - last_payment_date
      - late_fee_amount
      - milestone
      - milestone_name
      - name
      - outstanding_amount
      - paid_amount
      - percent
      - status
    StageInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The stage that this one edits.
        name:
          type: string
          minLength: 1
          maxLength: 120
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          nullable: true
        due_date:
          type: string
          format: date
          nullable: true
        milestone:
          type: string
          format: uuid
          nullable: true
        days_after_milestone:
          type: integer
          maximum: 3650
          minimum: 0
      required:
      - name
    StageStatus:
      enum:
      - pending
      - due
      - partial
      - paid
      - cancelled
      type: string
    StatementFormat:
      enum:
      - table
      - camt
      - mt940
      - ofx
      type: string
    SubmitQuoteRequest:
      type: object
      properties:
        vendor_member:
          type: string
          format: uuid
          description: Required unless the vendor sends the quote.
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        note:
          type: string
          maxLength: 1000
      required:
      - amount
    SubmitWorkOrderRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
          nullable: true
        property:
          type: string
          format: uuid
          nullable: true
          description: For a common area.
        title:
          type: string
          description: Defaults to the first sentence of the description.
          maxLength: 80
        category:
          $ref: '#/components/schemas/WorkOrderCategory'
        urgency:
          $ref: '#/components/schemas/WorkOrderUrgency'
        description:
          type: string
          minLength: 1
          maxLength: 4000
        access_notes:
          type: string
          maxLength: 1000
        photos:
          type: array
          items:
            type: string
            format: uuid
        is_shared_with_resident:
          type: boolean
          description: False hides an order that the team enters from the unit's resident.
      required:
      - category
      - description
    TableColumn:
      type: object
      properties:
        heading:
          type: string
        field:
          type: string
          nullable: true
        samples:
          type: array
          items:
            type: string
      required:
      - field
      - heading
      - samples
    TableField:
      type: object
      properties:
        name:
          type: string
        title:
          type: string
        is_repeatable:
          type: boolean
          description: Whether it can take several columns.
      required:
      - is_repeatable
      - name
      - title
    TableLayout:
      type: object
      properties:
        sheet:
          type: string
          description: Blank for a CSV file.
        sheet_names:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/TableColumn'
        available_fields:
          type: array
          items:
            $ref: '#/components/schemas/TableField'
        missing_fields:
          type: array
          items:
            type: string
        questions:
          type: array
          items:
            $ref: '#/components/schemas/FormatQuestion'
      required:
      - available_fields
      - columns
      - missing_fields
      - questions
      - sheet
      - sheet_names
    TemplateChannel:
      enum:
      - email
      - sms
      type: string
    TemplatePreview:
      type: object
      properties:
        recipient_name:
          type: string
        subject:
          type: string
        body:
          type: string
        missing_variables:
          type: array
          items:
            type: string
        sms_segment_count:
          type: integer
      required:
      - body
      - missing_variables
      - recipient_name
      - sms_segment_count
      - subject
    TemplateStage:
      type: object
      properties:
        name:
          type: string
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        days_after_booking:
          type: integer
          nullable: true
        milestone_name:
          type: string
          nullable: true
        days_after_milestone:
          type: integer
      required:
      - days_after_booking
      - days_after_milestone
      - milestone_name
      - name
      - percent
    TextEncoding:
      enum:
      - utf-8
      - utf-16
      - cp1252
      - cp1250
      - cp1251
      - cp1256
      - gb18030
      - cp932
      type: string
    TimelineEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/WorkOrderAction'
        title:
          type: string
          readOnly: true
        note:
          type: string
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        audience:
          $ref: '#/components/schemas/CommentAudience'
        actor_name:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - action
      - actor_name
      - amount
      - audience
      - created_at
      - id
      - note
      - title
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 40
        property:
          type: string
          format: uuid
        property_name:
          type: string
        currency:
          type: string
        time_zone:
          type: string
        floor:
          type: integer
          maximum: 32767
          minimum: -32768
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        tenant_name:
          type: string
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
        owner_name:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UnitStatus'
      required:
      - area_sqm
      - currency
      - floor
      - id
      - label
      - owner_member
      - owner_name
      - ownership_share
      - property
      - property_name
      - status
      - tenant_member
      - tenant_name
      - time_zone
    UnitFileRequest:
      type: object
      description: Validates to `file_name`, `content` and `options`, plus the fields
        of a subclass.
      properties:
        file:
          type: string
          format: binary
        column_mapping:
          type: string
          description: 'A JSON object from field to heading, such as {"date": "Datum",
            "amount": "Bedrag"} or {"unit": "Woning"}. A value can also be a zero-based
            index, a list, or null for no column. The preview lists the field names
            in `table.available_fields`.'
        date_order:
          $ref: '#/components/schemas/DateOrder'
        decimal_separator:
          $ref: '#/components/schemas/DecimalSeparator'
        encoding:
          $ref: '#/components/schemas/TextEncoding'
        sheet:
          type: string
          minLength: 1
        property:
          type: string
          format: uuid
          description: For rows that name no property.
        property_name:
          type: string
          minLength: 1
          description: Instead of `property`. Defaults to the row's address, or else
            to the portfolio's name.
          maxLength: 120
        bills_current_month:
          type: boolean
          default: false
          description: Also bill the rent that was due earlier this month.
      required:
      - file
    UnitGridCell:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        floor:
          type: integer
          nullable: true
        tenant_name:
          type: string
          nullable: true
        owner_name:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UnitStatus'
        state:
          $ref: '#/components/schemas/UnitGridState'
        balance_due:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
      required:
      - balance_due
      - currency
      - floor
      - id
      - label
      - owner_name
      - state
      - status
      - tenant_name
    UnitGridState:
      enum:
      - paid
      - due
      - overdue
      - vacant
      - occupied
      type: string
    UnitImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        file_name:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatus'
        total_count:
          type: integer
        processed_count:
          type: integer
        new_records:
          $ref: '#/components/schemas/ImportedRecordCounts'
        error_message:
          type: string
      required:
      - created_at
      - error_message
      - file_name
      - id
      - new_records
      - processed_count
      - status
      - total_count
    UnitImportPreview:
      type: object
      properties:
        table:
          allOf:
          - $ref: '#/components/schemas/TableLayout'
          nullable: true
          description: Null for a format that has no columns.
        blocking_message:
          type: string
          nullable: true
          description: Why the file cannot be imported yet.
        error_count:
          type: integer
        row_errors:
          type: array
          items:
            $ref: '#/components/schemas/RowIssue'
          description: The first 100.
        notices:
          type: array
          items:
            type: string
        unit_count:
          type: integer
          description: The units in the file, including rows with errors.
        changed_unit_count:
          type: integer
        new_records:
          $ref: '#/components/schemas/ImportedRecordCounts'
        totals:
          type: array
          items:
            $ref: '#/components/schemas/ImportedTotal'
        first_billing_date:
          type: string
          format: date
          nullable: true
        warning_count:
          type: integer
        row_warnings:
          type: array
          items:
            $ref: '#/components/schemas/RowIssue'
        sample_units:
          type: array
          items:
            $ref: '#/components/schemas/ImportedUnit'
      required:
      - blocking_message
      - changed_unit_count
      - error_count
      - first_billing_date
      - new_records
      - notices
      - row_errors
      - row_warnings
      - sample_units
      - table
      - totals
      - unit_count
      - warning_count
    UnitLabelStyle:
      enum:
      - floor_letter
      - floor_number
      - sequential
      type: string
    UnitLabels:
      type: object
      properties:
        labels:
          type: array
          items:
            type: string
      required:
      - labels
    UnitProfit:
      type: object
      properties:
        income:
          type: string
          format: decimal
          readOnly: true
        expense:
          type: string
          format: decimal
          readOnly: true
        profit:
          type: string
          format: decimal
          readOnly: true
        id:
          type: string
          format: uuid
          nullable: true
          description: Null for the entries that belong to no unit.
        name:
          type: string
          nullable: true
      required:
      - expense
      - id
      - income
      - name
      - profit
    UnitShareRequest:
      type: object
      properties:
        unit:
          type: string
          format: uuid
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
      required:
      - area_sqm
      - ownership_share
      - unit
    UnitStatus:
      enum:
      - vacant
      - occupied
      - sold
      - reserved
      type: string
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
          description: At most 100.
      required:
      - unread_count
    UpdateFundRequest:
      type: object
      properties:
        opening_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        opening_date:
          type: string
          format: date
        alert_threshold:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
          nullable: true
      required:
      - opening_amount
      - opening_date
    UpdatePaymentPlanRequest:
      type: object
      properties:
        total_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,4})?$
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageInputRequest'
          maxItems: 120
          minItems: 1
      required:
      - stages
    UpdateUnitSharesRequest:
      type: object
      properties:
        shares:
          type: array
          items:
            $ref: '#/components/schemas/UnitShareRequest'
      required:
      - shares
    UploadMediaRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        is_email_verified:
          type: boolean
        phone:
          type: string
        display_name:
          type: string
          maxLength: 120
        language:
          $ref: '#/components/schemas/Language'
        display_currency:
          type: string
          maxLength: 3
        biometric_enabled:
          type: boolean
      required:
      - biometric_enabled
      - display_currency
      - display_name
      - email
      - id
      - is_email_verified
      - language
      - phone
    WorkOrder:
      type: object
      description: A work order. Fields that the member may not see are null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/WorkOrderCategory'
        urgency:
          $ref: '#/components/schemas/WorkOrderUrgency'
        status:
          $ref: '#/components/schemas/WorkOrderStatus'
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
          nullable: true
        unit_label:
          type: string
          nullable: true
        vendor_name:
          type: string
          nullable: true
        cost:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
        sla_due_at:
          type: string
          format: date-time
        is_late:
          type: boolean
          readOnly: true
        is_stalled:
          type: boolean
          readOnly: true
        own_quote_status:
          allOf:
          - $ref: '#/components/schemas/QuoteStatus'
          nullable: true
          description: Set only in a vendor's list.
      required:
      - category
      - cost
      - created_at
      - currency
      - id
      - is_late
      - is_stalled
      - own_quote_status
      - property
      - property_name
      - sla_due_at
      - status
      - title
      - unit
      - unit_label
      - urgency
      - vendor_name
    WorkOrderAction:
      enum:
      - submit
      - request_quotes
      - submit_quote
      - approve_quote
      - decline_quote
      - assign
      - unassign
      - start
      - complete
      - close
      - reject
      - cancel
      - reopen
      - change_sla
      - comment
      type: string
    WorkOrderCategory:
      enum:
      - plumbing
      - electrical
      - heating
      - appliance
      - doors_windows
      - structural
      - lift
      - pests
      - cleaning
      - grounds
      - other
      type: string
    WorkOrderCommentRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 4000
        audience:
          $ref: '#/components/schemas/CommentAudience'
      required:
      - text
    WorkOrderCounts:
      type: object
      properties:
        active_count:
          type: integer
          description: Orders that are neither closed nor rejected.
        late_count:
          type: integer
        submitted_count:
          type: integer
        quoting_count:
          type: integer
        approved_count:
          type: integer
        in_progress_count:
          type: integer
        done_count:
          type: integer
      required:
      - active_count
      - approved_count
      - done_count
      - in_progress_count
      - late_count
      - quoting_count
      - submitted_count
    WorkOrderDetail:
      type: object
      description: A work order. Fields that the member may not see are null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/WorkOrderCategory'
        urgency:
          $ref: '#/components/schemas/WorkOrderUrgency'
        status:
          $ref: '#/components/schemas/WorkOrderStatus'
        property:
          type: string
          format: uuid
        property_name:
          type: string
        unit:
          type: string
          format: uuid
          nullable: true
        unit_label:
          type: string
          nullable: true
        vendor_name:
          type: string
          nullable: true
        cost:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
        sla_due_at:
          type: string
          format: date-time
        is_late:
          type: boolean
          readOnly: true
        is_stalled:
          type: boolean
          readOnly: true
        own_quote_status:
          allOf:
          - $ref: '#/components/schemas/QuoteStatus'
          nullable: true
          description: Set only in a vendor's list.
        description:
          type: string
        access_notes:
          type: string
          nullable: true
        address_text:
          type: string
          nullable: true
        resident_name:
          type: string
          nullable: true
        resident_phone:
          type: string
          nullable: true
        vendor_member:
          type: string
          format: uuid
          nullable: true
        vendor_phone:
          type: string
          nullable: true
        sla_hours:
          type: integer
          maximum: 32767
          minimum: 0
        completed_at:
          type: string
          format: date-time
          nullable: true
        is_completed_late:
          type: boolean
          readOnly: true
        photos:
          type: array
          items:
            type: string
            format: uuid
        completion_photos:
          type: array
          items:
            type: string
            format: uuid
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderAction'
          readOnly: true
        comment_audiences:
          type: array
          items:
            $ref: '#/components/schemas/CommentAudience'
          readOnly: true
      required:
      - access_notes
      - address_text
      - allowed_actions
      - category
      - comment_audiences
      - completed_at
      - completion_photos
      - cost
      - created_at
      - currency
      - description
      - id
      - is_completed_late
      - is_late
      - is_stalled
      - own_quote_status
      - photos
      - property
      - property_name
      - quotes
      - resident_name
      - resident_phone
      - sla_due_at
      - sla_hours
      - status
      - timeline
      - title
      - unit
      - unit_label
      - urgency
      - vendor_member
      - vendor_name
      - vendor_phone
    WorkOrderReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    WorkOrderStatus:
      enum:
      - submitted
      - quoting
      - approved
      - in_progress
      - done
      - closed
      - rejected
      type: string
    WorkOrderUrgency:
      enum:
      - low
      - normal
      - high
      - emergency
      type: string
    WriteOffDebtRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        invoice:
          type: string
          format: uuid
          nullable: true
      required:
      - reason
    UploadLimit:
      description: The size of the largest file that can be uploaded. A megabyte is
        1,048,576 bytes.
      type: integer
      enum:
      - 25
      x-enumNames:
      - megabytes
  securitySchemes:
    deviceKey:
      type: apiKey
      in: header
      name: Authorization
      description: '`Device <key>`.'
    sessionToken:
      type: apiKey
      in: header
      name: Authorization
      description: '`Token <token>`. Calls on a portfolio also need the `X-Membership-Id`
        header.'
