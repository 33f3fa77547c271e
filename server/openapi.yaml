openapi: "3.0.3"

info:
  title: Ringside API
  version: "1.0.0"
  description: "A resource of another user is `not_found`. A JSON body is at most 1 MB. Lengths count characters."

servers:
  - url: /v1

security:
  - bearerAuth: []

paths:
  /auth/options:
    get:
      operationId: getAuthOptions
      tags: [Auth]
      summary: List the configured social login providers
      security: []
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuthOptions" }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-up:
    post:
      operationId: signUp
      tags: [Auth]
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignUpInput" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-in:
    post:
      operationId: signIn
      tags: [Auth]
      summary: Sign in with email and password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }

  /auth/social-sign-in:
    post:
      operationId: signInWithProvider
      tags: [Auth]
      summary: Sign in with an identity token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SocialSignInInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }

  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [Auth]
      summary: Rotate the refresh token
      description: A rotated token stays valid until its successor is first used. Use after that revokes the sign-in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TokenPair" }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [Auth]
      summary: Revoke the current sign-in
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [Auth]
      summary: Mail a reset code
      description: The response is the same whether or not the email is registered.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmailInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags: [Auth]
      summary: Set a new password with the mailed code, and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }

  /auth/email-verification:
    post:
      operationId: requestEmailVerification
      tags: [Auth]
      summary: Mail a verification code
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /auth/email-verification/confirm:
    post:
      operationId: verifyEmail
      tags: [Auth]
      summary: Verify the email with the mailed code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /auth/password:
    put:
      operationId: changePassword
      tags: [Auth]
      summary: Change the password and revoke the other sign-ins
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChangeInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /auth/sessions:
    get:
      operationId: listAuthSessions
      tags: [Auth]
      summary: List the signed-in devices
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuthSessionList" }
        default: { $ref: "#/components/responses/Error" }

  /auth/sessions/{sessionId}:
    delete:
      operationId: revokeAuthSession
      tags: [Auth]
      summary: Sign a device out
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /me:
    get:
      operationId: getUser
      tags: [Account]
      summary: Get the signed-in user
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateUser
      tags: [Account]
      summary: Update the profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UserUpdate" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteUserData
      tags: [Account]
      summary: Revoke every sign-in and erase all data
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /me/export:
    get:
      operationId: exportUserData
      tags: [Account]
      summary: Stream the profile, contacts and calls as JSON
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DataExport" }
        default: { $ref: "#/components/responses/Error" }

  /contacts:
    get:
      operationId: listContacts
      tags: [Contacts]
      summary: List contacts by name
      parameters:
        - name: query
          in: query
          description: Part of a name, company or number.
          schema: { type: string, maxLength: 100 }
        - name: phoneE164
          in: query
          description: Exact number.
          schema: { $ref: "#/components/schemas/PhoneE164" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContactPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createContact
      tags: [Contacts]
      summary: Create a contact
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewContact" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Contact" }
        default: { $ref: "#/components/responses/Error" }

  /contacts/{contactId}:
    get:
      operationId: getContact
      tags: [Contacts]
      summary: Get a contact
      parameters:
        - $ref: "#/components/parameters/ContactId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Contact" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: updateContact
      tags: [Contacts]
      summary: Replace the fields of a contact
      parameters:
        - $ref: "#/components/parameters/ContactId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ContactInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Contact" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteContact
      tags: [Contacts]
      summary: Delete a contact and keep its calls
      parameters:
        - $ref: "#/components/parameters/ContactId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /contact-imports:
    post:
      operationId: importContacts
      tags: [Contacts]
      summary: Preview or import a CSV file
      parameters:
        - name: region
          in: query
          required: true
          schema: { $ref: "#/components/schemas/Region" }
        - name: isPreview
          in: query
          required: true
          description: True stores nothing.
          schema: { type: boolean }
        - name: columnRoles
          in: query
          description: One role for each column, replacing the detected roles.
          explode: false
          schema:
            type: array
            items: { $ref: "#/components/schemas/ImportColumnRole" }
            maxItems: 1000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ContactImportFile" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContactImportResult" }
        default: { $ref: "#/components/responses/Error" }

  /blocked-numbers:
    get:
      operationId: listBlockedNumbers
      tags: [Contacts]
      summary: 'List the "Do not call" numbers'
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BlockedNumberPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: blockNumber
      tags: [Contacts]
      summary: 'Mark a number "Do not call"'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BlockedNumber" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: unblockNumber
      tags: [Contacts]
      summary: 'Clear "Do not call"'
      parameters:
        - name: phoneE164
          in: query
          required: true
          schema: { $ref: "#/components/schemas/PhoneE164" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls:
    get:
      operationId: listCalls
      tags: [Calls]
      summary: List calls, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/CallStatus" }
        - name: contactId
          in: query
          schema: { type: string, format: uuid }
        - name: objectionType
          in: query
          description: Only calls that count in averages and hold this objection.
          schema: { $ref: "#/components/schemas/ObjectionType" }
        - name: startedAfter
          in: query
          schema: { type: string, format: date-time }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CallPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: startCall
      tags: [Calls]
      summary: Dial a number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StartCallInput" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StartedCall" }
        default: { $ref: "#/components/responses/Error" }

  /active-call:
    get:
      operationId: getActiveCall
      tags: [Calls]
      summary: Get the call that is dialing or live
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActiveCall" }
        default: { $ref: "#/components/responses/Error" }

  /call-search:
    get:
      operationId: searchCalls
      tags: [Calls]
      summary: Search calls by contact, company or spoken words
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/CallStatus" }
        - name: contactId
          in: query
          schema: { type: string, format: uuid }
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CallSearchResults" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}:
    get:
      operationId: getCall
      tags: [Calls]
      summary: Get a call with its analysis
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CallDetail" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteCall
      tags: [Calls]
      summary: Delete a call and everything derived from it
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/hang-up:
    post:
      operationId: hangUpCall
      tags: [Calls]
      summary: End a call
      description: Idempotent. The returned call is no longer active.
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Call" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/digits:
    post:
      operationId: sendDigits
      tags: [Calls]
      summary: Send DTMF digits
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DigitsInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/media:
    post:
      operationId: restartMedia
      tags: [Calls]
      summary: Reconnect the media
      description: The offer is an ICE restart, or comes from a new peer connection after the app was reopened.
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MediaOffer" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MediaAnswer" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/notice:
    post:
      operationId: playNotice
      tags: [Calls]
      summary: Play the recording notice, then record
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/discard-recording:
    post:
      operationId: discardRecording
      tags: [Calls]
      summary: Stop recording and purge what was recorded
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/outcome:
    put:
      operationId: setCallOutcome
      tags: [Calls]
      summary: Set the outcome
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OutcomeInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Call" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/contact:
    put:
      operationId: setCallContact
      tags: [Calls]
      summary: Link, relink or unlink the contact
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CallContactInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Call" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/transcript:
    get:
      operationId: getTranscript
      tags: [Calls]
      summary: Get the transcript
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Transcript" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/follow-up:
    put:
      operationId: updateFollowUp
      tags: [Calls]
      summary: Save an edit of the follow-up
      description: "Refused with `follow_up_conflict` when the stored text equals neither `baseText` nor `text`."
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FollowUpInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/next-steps/{stepIndex}:
    put:
      operationId: updateNextStep
      tags: [Calls]
      summary: Tick or untick a next step
      parameters:
        - $ref: "#/components/parameters/CallId"
        - name: stepIndex
          in: path
          required: true
          schema: { type: integer, minimum: 0 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NextStepInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/retry-analysis:
    post:
      operationId: retryAnalysis
      tags: [Calls]
      summary: Start a new series of attempts
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Call" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/audio-address:
    get:
      operationId: getAudioAddress
      tags: [Calls]
      summary: Get a short-lived address of the recording
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AudioAddress" }
        default: { $ref: "#/components/responses/Error" }

  /calls/{callId}/audio:
    get:
      operationId: streamAudio
      tags: [Calls]
      summary: Stream the recording, with range requests
      security: []
      parameters:
        - $ref: "#/components/parameters/CallId"
        - name: token
          in: query
          required: true
          description: The signature from the audio address.
          schema: { type: string, minLength: 1, maxLength: 2048 }
      responses:
        "200":
          description: The whole file.
          content:
            audio/wav:
              schema: { type: string, format: binary }
        "206":
          description: The requested range.
          content:
            audio/wav:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Error" }

  /contacts/{contactId}/disc-profile:
    get:
      operationId: getDiscProfile
      tags: [Profiles]
      summary: Get the DISC profile
      parameters:
        - $ref: "#/components/parameters/ContactId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DiscProfileResult" }
        default: { $ref: "#/components/responses/Error" }

  /contacts/{contactId}/brief:
    get:
      operationId: getBrief
      tags: [Profiles]
      summary: Get the pre-call brief
      parameters:
        - $ref: "#/components/parameters/ContactId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Brief" }
        default: { $ref: "#/components/responses/Error" }

  /coach/threads:
    get:
      operationId: listCoachThreads
      tags: [Coach]
      summary: List threads, most recent first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CoachThreadPage" }
        default: { $ref: "#/components/responses/Error" }

  /coach/threads/{threadId}:
    get:
      operationId: getCoachThread
      tags: [Coach]
      summary: Get a thread with its messages
      parameters:
        - $ref: "#/components/parameters/ThreadId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CoachConversation" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteCoachThread
      tags: [Coach]
      summary: Delete a thread
      parameters:
        - $ref: "#/components/parameters/ThreadId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /coach/threads/{threadId}/questions:
    post:
      operationId: askCoach
      tags: [Coach]
      summary: Ask a question
      description: "The app generates `threadId`, and the first answered question creates the thread. After 30 s the request fails with `coach_busy` and stores nothing."
      parameters:
        - $ref: "#/components/parameters/ThreadId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/QuestionInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CoachConversation" }
        default: { $ref: "#/components/responses/Error" }

  /drills/recent-objections:
    get:
      operationId: listRecentObjections
      tags: [Coach]
      summary: List the objections of the user's recent calls
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RecentObjectionList" }
        default: { $ref: "#/components/responses/Error" }

  /drills/grades:
    post:
      operationId: gradeResponse
      tags: [Coach]
      summary: Grade a response to an objection
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/GradeInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Grade" }
        default: { $ref: "#/components/responses/Error" }

  /insights:
    get:
      operationId: getInsights
      tags: [Insights]
      summary: Get the user's trends
      parameters:
        - $ref: "#/components/parameters/Days"
        - $ref: "#/components/parameters/TimeZone"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Insights" }
        default: { $ref: "#/components/responses/Error" }

  /team:
    post:
      operationId: createTeam
      tags: [Team]
      summary: Create a team and lead it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TeamInput" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Team" }
        default: { $ref: "#/components/responses/Error" }
    get:
      operationId: getTeam
      tags: [Team]
      summary: Get the user's team
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Team" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: renameTeam
      tags: [Team]
      summary: Rename the team (lead)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TeamInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Team" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: dissolveTeam
      tags: [Team]
      summary: Dissolve the team (lead)
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /team/join:
    post:
      operationId: joinTeam
      tags: [Team]
      summary: Redeem an invite code
      description: A repeated request succeeds while the user is in the team.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/JoinInput" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Team" }
        default: { $ref: "#/components/responses/Error" }

  /team/leave:
    post:
      operationId: leaveTeam
      tags: [Team]
      summary: Leave the team
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /team/members/{userId}/role:
    put:
      operationId: setMemberRole
      tags: [Team]
      summary: Change the role of a member (lead)
      parameters:
        - $ref: "#/components/parameters/UserId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MemberRoleInput" }
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /team/members/{userId}:
    delete:
      operationId: removeMember
      tags: [Team]
      summary: Remove a member (lead)
      parameters:
        - $ref: "#/components/parameters/UserId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /team/members/{userId}/trends:
    get:
      operationId: getMemberTrends
      tags: [Team]
      summary: Get the trends of a member (lead, or that member)
      parameters:
        - $ref: "#/components/parameters/UserId"
        - $ref: "#/components/parameters/Days"
        - $ref: "#/components/parameters/TimeZone"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Trends" }
        default: { $ref: "#/components/responses/Error" }

  /team/benchmarks:
    get:
      operationId: getTeamBenchmarks
      tags: [Team]
      summary: Compare members with the team median
      parameters:
        - $ref: "#/components/parameters/Days"
        - $ref: "#/components/parameters/TimeZone"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TeamBenchmarks" }
        default: { $ref: "#/components/responses/Error" }

  /team/invites:
    get:
      operationId: listInvites
      tags: [Team]
      summary: List the pending and expired invites (lead)
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InviteList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createInvites
      tags: [Team]
      summary: Invite by email (lead)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InviteInput" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InviteResult" }
        default: { $ref: "#/components/responses/Error" }

  /team/invites/{inviteId}/resend:
    post:
      operationId: resendInvite
      tags: [Team]
      summary: Mail an invite again and renew it (lead)
      parameters:
        - $ref: "#/components/parameters/InviteId"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invite" }
        default: { $ref: "#/components/responses/Error" }

  /team/invites/{inviteId}:
    delete:
      operationId: revokeInvite
      tags: [Team]
      summary: Revoke an invite (lead)
      parameters:
        - $ref: "#/components/parameters/InviteId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /team/insights:
    get:
      operationId: listSharedInsights
      tags: [Team]
      summary: List the shared insights, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SharedInsightPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: shareInsight
      tags: [Team]
      summary: Share an insight from one's own call (lead)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SharedInsightInput" }
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SharedInsight" }
        default: { $ref: "#/components/responses/Error" }

  /team/insights/{insightId}:
    delete:
      operationId: deleteSharedInsight
      tags: [Team]
      summary: Delete a shared insight (lead, or its author)
      parameters:
        - $ref: "#/components/parameters/InsightId"
      responses:
        "204": { description: Done. }
        default: { $ref: "#/components/responses/Error" }

  /events:
    get:
      operationId: streamEvents
      tags: [Events]
      summary: Receive live updates over a WebSocket
      description: "Offer the subprotocols `bearer` and the access token. The first message is `connected`, and a `heartbeat` follows every 20 s. The server closes with code 4401 when the sign-in is revoked."
      responses:
        "101":
          description: Each text message is one event.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Event" }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Cursor:
      name: cursor
      in: query
      description: "The `nextCursor` of the previous page."
      schema: { type: string, maxLength: 1024 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
    Days:
      name: days
      in: query
      required: true
      description: Length of the period, which ends today.
      schema:
        type: integer
        enum: [7, 30, 90]
    TimeZone:
      name: timeZone
      in: query
      required: true
      description: The viewer's IANA time zone.
      schema: { type: string, minLength: 1, maxLength: 64 }
    SessionId:
      name: sessionId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ContactId:
      name: contactId
      in: path
      required: true
      schema: { type: string, format: uuid }
    CallId:
      name: callId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ThreadId:
      name: threadId
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    InviteId:
      name: inviteId
      in: path
      required: true
      schema: { type: string, format: uuid }
    InsightId:
      name: insightId
      in: path
      required: true
      schema: { type: string, format: uuid }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_input
        - payload_too_large
        - unauthorized
        - forbidden
        - not_found
        - rate_limited
        - internal
        - unavailable
        - invalid_credentials
        - wrong_password
        - email_taken
        - email_domain_not_allowed
        - email_not_verified
        - invalid_code
        - daily_code_limit
        - invalid_identity_token
        - account_link_refused
        - onboarding_required
        - invalid_phone_number
        - emergency_number
        - number_not_allowed
        - number_blocked
        - call_already_active
        - call_not_active
        - recording_discarded
        - daily_call_limit
        - daily_minute_limit
        - capacity_reached
        - analysis_not_retryable
        - audio_not_ready
        - follow_up_conflict
        - duplicate_contact
        - import_empty
        - import_not_csv
        - import_malformed
        - import_too_many_rows
        - coach_busy
        - daily_model_limit
        - already_in_team
        - not_in_team
        - invite_not_found
        - invite_expired
        - invite_used
        - invite_revoked
        - invite_wrong_email
        - last_lead
        - daily_invite_limit

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          type: string
          description: "Technical English for developers. The app translates `code`."
        field: { type: string, description: The input that was refused. }
        limit: { type: integer, description: The limit that was exceeded. }
        line:
          type: integer
          description: The line of an uploaded file that could not be read.
        resourceId:
          type: string
          format: uuid
          description: "The existing contact of `duplicate_contact`, or the call of `call_already_active`."

    Email: { type: string, minLength: 3, maxLength: 254 }

    Password:
      type: string
      minLength: 8
      maxLength: 72
      description: At least 8 characters and at most 72 bytes.

    Region:
      type: string
      pattern: "^[A-Z]{2}$"
      description: ISO 3166-1 alpha-2 code.

    Extension: { type: string, pattern: "^[0-9]{1,10}$" }

    PhoneE164:
      type: string
      minLength: 1
      maxLength: 32
      description: "E.164 with 8 to 15 digits. Anything else is refused with `invalid_phone_number`."

    Sdp:
      type: string
      minLength: 1
      maxLength: 65536
      description: A WebRTC session description.

    MailedCode: { type: string, pattern: "^[0-9]{6}$" }

    Methodology:
      type: string
      enum: [challenger, spin, meddic, general]

    Role:
      type: string
      enum: [rep, lead]

    Speaker:
      type: string
      enum: [rep, contact]

    Band:
      type: string
      enum: [good, warn, poor]

    ObjectionType:
      type: string
      enum: [price, timing, authority, think_about_it, other]

    DiscType:
      type: string
      enum: [D, I, S, C]

    Device:
      type: object
      required: [installationId, name]
      properties:
        installationId:
          type: string
          format: uuid
          description: Random, generated on first launch.
        name: { type: string, minLength: 1, maxLength: 80 }

    Credentials:
      type: object
      required: [email, password, device]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { type: string, minLength: 1, maxLength: 256 }
        device: { $ref: "#/components/schemas/Device" }

    SignUpInput:
      type: object
      required: [email, password, device]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { $ref: "#/components/schemas/Password" }
        device: { $ref: "#/components/schemas/Device" }

    SocialSignInInput:
      type: object
      required: [provider, identityToken, nonce, device]
      properties:
        provider: { type: string, minLength: 1, maxLength: 40 }
        identityToken: { type: string, minLength: 1, maxLength: 16384 }
        nonce: { type: string, minLength: 16, maxLength: 256 }
        displayName: { type: string, maxLength: 80 }
        device: { $ref: "#/components/schemas/Device" }

    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }

    SignInResult:
      type: object
      required: [tokens, user]
      properties:
        tokens: { $ref: "#/components/schemas/TokenPair" }
        user: { $ref: "#/components/schemas/User" }

    RefreshInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2048 }

    SocialProvider:
      type: object
      required: [id, name, issuer, clientId, redirectUrl]
      properties:
        id: { type: string }
        name: { type: string }
        issuer: { type: string }
        clientId: { type: string }
        redirectUrl: { type: string }

    AuthOptions:
      type: object
      required: [socialProviders]
      properties:
        socialProviders:
          type: array
          items: { $ref: "#/components/schemas/SocialProvider" }

    EmailInput:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }

    PasswordResetInput:
      type: object
      required: [email, code, newPassword, device]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        code: { $ref: "#/components/schemas/MailedCode" }
        newPassword: { $ref: "#/components/schemas/Password" }
        device: { $ref: "#/components/schemas/Device" }

    CodeInput:
      type: object
      required: [code]
      properties:
        code: { $ref: "#/components/schemas/MailedCode" }

    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 256 }
        newPassword: { $ref: "#/components/schemas/Password" }

    AuthSession:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        isCurrent: { type: boolean }

    AuthSessionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/AuthSession" }

    User:
      type: object
      required:
        - id
        - email
        - isEmailVerified
        - needsEmailVerification
        - hasPassword
        - displayName
        - role
        - methodology
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isEmailVerified: { type: boolean }
        needsEmailVerification:
          type: boolean
          description: True when the user cannot call until the email is verified.
        hasPassword: { type: boolean }
        displayName: { type: string }
        role:
          allOf:
            - $ref: "#/components/schemas/Role"
          description: The role chosen in Onboarding. It grants nothing.
        methodology: { $ref: "#/components/schemas/Methodology" }
        region: { $ref: "#/components/schemas/Region" }
        consentAcceptedAt:
          type: string
          format: date-time
          description: Absent until Onboarding is complete.
        teamId: { type: string, format: uuid }
        teamRole: { $ref: "#/components/schemas/Role" }
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: "#/components/schemas/Role" }
        methodology: { $ref: "#/components/schemas/Methodology" }
        region: { $ref: "#/components/schemas/Region" }
        acceptsConsent: { type: boolean }

    DataExport:
      type: object
      description: The profile, contacts and calls, each call with its transcript, analysis and scorecard.
      additionalProperties: true

    Contact:
      type: object
      required: [id, name, phoneE164, doNotCall, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        company: { type: string }
        phoneE164: { type: string }
        extension: { type: string }
        email: { type: string }
        notes: { type: string }
        doNotCall: { type: boolean }
        lastCallAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    ContactInput:
      type: object
      required: [name, phoneE164]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        company: { type: string, maxLength: 120 }
        phoneE164: { $ref: "#/components/schemas/PhoneE164" }
        extension: { $ref: "#/components/schemas/Extension" }
        email: { type: string, maxLength: 254 }
        notes: { type: string, maxLength: 5000 }

    NewContact:
      type: object
      required: [id, name, phoneE164]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the app, so that a repeated request creates one contact.
        name: { type: string, minLength: 1, maxLength: 80 }
        company: { type: string, maxLength: 120 }
        phoneE164: { $ref: "#/components/schemas/PhoneE164" }
        extension: { $ref: "#/components/schemas/Extension" }
        email: { type: string, maxLength: 254 }
        notes: { type: string, maxLength: 5000 }

    ContactPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Contact" }
        nextCursor: { type: string }

    ContactReference:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        company: { type: string }

    BlockedNumber:
      type: object
      required: [phoneE164]
      properties:
        phoneE164: { $ref: "#/components/schemas/PhoneE164" }

    BlockedNumberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/BlockedNumber" }
        nextCursor: { type: string }

    ImportColumnRole:
      type: string
      enum:
        - name
        - first_name
        - middle_name
        - last_name
        - company
        - phone
        - extension
        - email
        - notes
        - do_not_call
        - ignore

    ImportSkipReason:
      type: string
      enum:
        - missing_name
        - name_too_long
        - missing_phone
        - invalid_phone
        - phone_lost_digits
        - extra_cells
        - duplicate_in_file
        - already_exists

    ImportProblem:
      type: string
      description: Why the user must choose the columns before anything can be imported.
      enum:
        - no_name_column
        - no_phone_column
        - ambiguous_name_column
        - ambiguous_phone_column

    ContactImportFile:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: CSV of at most 10 MB and 20,000 rows.

    ImportColumn:
      type: object
      required: [header, sample, role]
      properties:
        header: { type: string }
        sample: { type: string }
        role: { $ref: "#/components/schemas/ImportColumnRole" }

    ImportRow:
      type: object
      required: [row, name, phone, doNotCall]
      properties:
        row:
          type: integer
          description: The row number as a spreadsheet shows it.
        name: { type: string }
        company: { type: string }
        phone: { type: string }
        doNotCall: { type: boolean }
        skipReason: { $ref: "#/components/schemas/ImportSkipReason" }

    ContactImportResult:
      type: object
      required:
        - columns
        - addedCount
        - skippedCount
        - blockedCount
        - addedRows
        - skippedRows
      properties:
        columns:
          type: array
          items: { $ref: "#/components/schemas/ImportColumn" }
        problem: { $ref: "#/components/schemas/ImportProblem" }
        addedCount: { type: integer }
        skippedCount: { type: integer }
        blockedCount:
          type: integer
          description: 'Numbers marked "Do not call".'
        addedRows:
          type: array
          items: { $ref: "#/components/schemas/ImportRow" }
          description: The first 100.
        skippedRows:
          type: array
          items: { $ref: "#/components/schemas/ImportRow" }

    CallState:
      type: string
      enum:
        - dialing
        - live
        - ended
        - transcribing
        - analysing
        - ready
        - failed
        - too_short

    CallStatus:
      type: string
      description: "The state as the user sees it. An `ended` call is `processing`, `unanswered` or `not_recorded`."
      enum:
        - active
        - processing
        - ready
        - too_short
        - failed
        - unanswered
        - not_recorded

    EndReason:
      type: string
      enum:
        - hangup
        - no_answer
        - busy
        - rejected
        - canceled
        - time_limit
        - connection_lost

    FailureReason:
      type: string
      enum:
        - no_consent_notice
        - provider_unreachable
        - media_not_connected
        - transcription_failed
        - analysis_failed

    RecordingState:
      type: string
      enum: ["off", notice_playing, recording, discarded]

    Outcome:
      type: string
      enum:
        - meeting_booked
        - follow_up
        - not_now
        - not_interested
        - voicemail
        - wrong_number

    Call:
      type: object
      required:
        - id
        - contactId
        - phoneE164
        - direction
        - state
        - status
        - recordingState
        - methodology
        - startedAt
        - durationSec
        - objectionTypes
      properties:
        id: { type: string, format: uuid }
        contactId: { type: string, format: uuid, nullable: true }
        contact: { $ref: "#/components/schemas/ContactReference" }
        phoneE164: { type: string }
        extension: { type: string }
        direction: { $ref: "#/components/schemas/CallDirection" }
        state: { $ref: "#/components/schemas/CallState" }
        status: { $ref: "#/components/schemas/CallStatus" }
        recordingState: { $ref: "#/components/schemas/RecordingState" }
        methodology: { $ref: "#/components/schemas/Methodology" }
        startedAt: { type: string, format: date-time }
        ringingAt: { type: string, format: date-time }
        answeredAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        timeLimitAt:
          type: string
          format: date-time
          description: When the server will end a live call.
        durationSec: { type: integer }
        endReason: { $ref: "#/components/schemas/EndReason" }
        failureReason: { $ref: "#/components/schemas/FailureReason" }
        outcome: { $ref: "#/components/schemas/Outcome" }
        overall: { type: integer }
        overallBand: { $ref: "#/components/schemas/Band" }
        objectionTypes:
          type: array
          items: { $ref: "#/components/schemas/ObjectionType" }

    CallDirection:
      type: string
      enum: [outbound]

    CallPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Call" }
        nextCursor: { type: string }

    ActiveCall:
      type: object
      properties:
        call: { $ref: "#/components/schemas/Call" }

    StartCallInput:
      type: object
      required: [id, phoneE164, offerSdp]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the app, so that a repeated request starts one call.
        phoneE164: { $ref: "#/components/schemas/PhoneE164" }
        extension: { $ref: "#/components/schemas/Extension" }
        contactId: { type: string, format: uuid }
        offerSdp: { $ref: "#/components/schemas/Sdp" }

    StartedCall:
      type: object
      required: [call]
      properties:
        call: { $ref: "#/components/schemas/Call" }
        answerSdp:
          allOf:
            - $ref: "#/components/schemas/Sdp"
          description: Absent when the call has already failed or ended.

    MediaOffer:
      type: object
      required: [offerSdp]
      properties:
        offerSdp: { $ref: "#/components/schemas/Sdp" }

    MediaAnswer:
      type: object
      required: [answerSdp]
      properties:
        answerSdp: { $ref: "#/components/schemas/Sdp" }

    DigitsInput:
      type: object
      required: [digits]
      properties:
        digits: { type: string, pattern: "^[0-9*#]{1,32}$" }

    OutcomeInput:
      type: object
      properties:
        outcome:
          allOf:
            - $ref: "#/components/schemas/Outcome"
          description: Absent clears the outcome.

    CallContactInput:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
          description: Absent unlinks the call.

    FeedbackItem:
      type: object
      required: [text, startMs]
      properties:
        text: { type: string }
        startMs: { type: integer }

    NextStep:
      type: object
      required: [text, startMs]
      properties:
        text: { type: string }
        startMs: { type: integer }
        completedAt: { type: string, format: date-time }

    Objection:
      type: object
      required: [type, quote, suggestedResponse, startMs]
      properties:
        type: { $ref: "#/components/schemas/ObjectionType" }
        quote: { type: string }
        suggestedResponse: { type: string }
        startMs: { type: integer }

    DealFactKind:
      type: string
      enum: [budget, timeline, decision_maker, competitor, pain]

    DealFact:
      type: object
      required: [kind, text, startMs]
      properties:
        kind: { $ref: "#/components/schemas/DealFactKind" }
        text: { type: string }
        startMs: { type: integer }

    MethodologyElement:
      type: string
      enum:
        - teach
        - tailor
        - take_control
        - situation
        - problem
        - implication
        - need_payoff
        - metrics
        - economic_buyer
        - decision_criteria
        - decision_process
        - identify_pain
        - champion
        - agenda
        - discovery
        - value
        - next_step

    CoverageItem:
      type: object
      required: [element]
      properties:
        element: { $ref: "#/components/schemas/MethodologyElement" }
        startMs:
          type: integer
          description: Absent when the element was not covered.

    Analysis:
      type: object
      required:
        - focus
        - landed
        - refine
        - objections
        - nextSteps
        - summaryBullets
        - dealFacts
        - coverage
        - followUpDraft
        - modelVersion
        - createdAt
      properties:
        focus: { type: string }
        landed:
          type: array
          items: { $ref: "#/components/schemas/FeedbackItem" }
        refine:
          type: array
          items: { $ref: "#/components/schemas/FeedbackItem" }
        objections:
          type: array
          items: { $ref: "#/components/schemas/Objection" }
        nextSteps:
          type: array
          items: { $ref: "#/components/schemas/NextStep" }
        summaryBullets:
          type: array
          items: { type: string }
        dealFacts:
          type: array
          items: { $ref: "#/components/schemas/DealFact" }
        coverage:
          type: array
          items: { $ref: "#/components/schemas/CoverageItem" }
        followUpDraft: { type: string }
        followUpEdited: { type: string }
        modelVersion: { type: string }
        createdAt: { type: string, format: date-time }

    MetricKey:
      type: string
      enum:
        - overall
        - talkRatio
        - questionQuality
        - commitmentLanguage
        - questionCount
        - openQuestionRatio
        - longestMonologueSec
        - repWordsPerMinute
        - interruptionCount
        - responseLatencyMs

    Metric:
      type: object
      description: A value with its band and the range of the good band, all in the unit of the value.
      required: [key, value, scaleMax]
      properties:
        key: { $ref: "#/components/schemas/MetricKey" }
        value: { type: number, format: double, nullable: true }
        band: { $ref: "#/components/schemas/Band" }
        targetMin: { type: number, format: double }
        targetMax: { type: number, format: double }
        scaleMax:
          type: number
          format: double
          description: The right end of a bar that starts at 0.

    Scorecard:
      type: object
      required:
        - talkRatio
        - questionCount
        - openQuestionRatio
        - questionQuality
        - commitmentLanguage
        - longestMonologueSec
        - repWordsPerMinute
        - interruptionCount
        - responseLatencyMs
        - overall
      properties:
        talkRatio: { type: number, format: double }
        questionCount: { type: integer }
        openQuestionRatio: { type: number, format: double, nullable: true }
        questionQuality: { type: integer }
        commitmentLanguage: { type: integer }
        longestMonologueSec: { type: integer }
        repWordsPerMinute: { type: integer }
        interruptionCount: { type: integer }
        responseLatencyMs: { type: integer, nullable: true }
        overall: { type: integer }

    AudioStatus:
      type: string
      enum: [none, preparing, ready]

    CallDetail:
      type: object
      required: [call, metrics, audioStatus, audioDurationMs, canRetryAnalysis]
      properties:
        call: { $ref: "#/components/schemas/Call" }
        analysis: { $ref: "#/components/schemas/Analysis" }
        scorecard: { $ref: "#/components/schemas/Scorecard" }
        metrics:
          type: array
          items: { $ref: "#/components/schemas/Metric" }
          description: "The computed metrics from `analysing` on, and all metrics once `ready`."
        averageOverall:
          type: integer
          description: The mean of the rep's other scored calls of the last 90 days.
        audioStatus: { $ref: "#/components/schemas/AudioStatus" }
        audioDurationMs: { type: integer }
        canRetryAnalysis: { type: boolean }

    TranscriptSegment:
      type: object
      required: [id, speaker, startMs, endMs, text, hasOpenQuestion]
      properties:
        id: { type: string, format: uuid }
        speaker: { $ref: "#/components/schemas/Speaker" }
        startMs: { type: integer }
        endMs: { type: integer }
        text: { type: string }
        hasOpenQuestion: { type: boolean }
        objectionType: { $ref: "#/components/schemas/ObjectionType" }

    TranscriptGap:
      type: object
      description: A part of the recording that was lost.
      required: [startMs, endMs]
      properties:
        startMs: { type: integer }
        endMs: { type: integer }

    Transcript:
      type: object
      required: [segments, gaps]
      properties:
        segments:
          type: array
          items: { $ref: "#/components/schemas/TranscriptSegment" }
        gaps:
          type: array
          items: { $ref: "#/components/schemas/TranscriptGap" }

    FollowUpInput:
      type: object
      required: [text, baseText]
      properties:
        text: { type: string, maxLength: 10000 }
        baseText:
          type: string
          maxLength: 10000
          description: The text that the edit started from.

    NextStepInput:
      type: object
      required: [isCompleted]
      properties:
        isCompleted: { type: boolean }

    AudioAddress:
      type: object
      required: [path, expiresAt]
      properties:
        path:
          type: string
          description: Relative to the origin of the API, with its signature.
        expiresAt: { type: string, format: date-time }

    CallSearchResult:
      type: object
      required: [call]
      properties:
        call: { $ref: "#/components/schemas/Call" }
        segment:
          allOf:
            - $ref: "#/components/schemas/SegmentExcerpt"
          description: Absent when only the contact matches.

    SegmentExcerpt:
      type: object
      required: [speaker, startMs, text]
      properties:
        speaker: { $ref: "#/components/schemas/Speaker" }
        startMs: { type: integer }
        text: { type: string }

    CallSearchResults:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/CallSearchResult" }

    DiscConfidence:
      type: string
      enum: [low, medium, high]

    DiscProfile:
      type: object
      required:
        - d
        - i
        - s
        - c
        - primary
        - confidence
        - phrases
        - basedOnCallIds
        - updatedAt
      properties:
        d: { type: integer }
        i: { type: integer }
        s: { type: integer }
        c: { type: integer }
        primary: { $ref: "#/components/schemas/DiscType" }
        confidence: { $ref: "#/components/schemas/DiscConfidence" }
        phrases:
          type: array
          items: { type: string }
        basedOnCallIds:
          type: array
          items: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }

    DiscProfileResult:
      type: object
      required: [isUpdating]
      properties:
        profile: { $ref: "#/components/schemas/DiscProfile" }
        isUpdating:
          type: boolean
          description: True while a recomputation is due.

    BriefItem:
      type: object
      required: [callId, callStartedAt, startMs, text]
      properties:
        callId: { type: string, format: uuid }
        callStartedAt: { type: string, format: date-time }
        startMs: { type: integer }
        text: { type: string }
        stepIndex: { type: integer, description: For a next step. }
        kind:
          allOf:
            - $ref: "#/components/schemas/DealFactKind"
          description: For a deal fact.
        objectionType:
          allOf:
            - $ref: "#/components/schemas/ObjectionType"
          description: For an objection.

    BriefSummary:
      type: object
      required: [callId, callStartedAt, bullets]
      properties:
        callId: { type: string, format: uuid }
        callStartedAt: { type: string, format: date-time }
        bullets:
          type: array
          items: { type: string }

    Brief:
      type: object
      required: [openNextSteps, dealFacts, objections]
      properties:
        lastCall: { $ref: "#/components/schemas/BriefSummary" }
        openNextSteps:
          type: array
          items: { $ref: "#/components/schemas/BriefItem" }
        dealFacts:
          type: array
          items: { $ref: "#/components/schemas/BriefItem" }
        objections:
          type: array
          items: { $ref: "#/components/schemas/BriefItem" }
        discType: { $ref: "#/components/schemas/DiscType" }

    CoachMode:
      type: string
      enum: [coach, memory]

    MessageRole:
      type: string
      enum: [user, assistant]

    Citation:
      type: object
      required: [callId, startMs, speaker, quote, phoneE164, callStartedAt]
      properties:
        callId: { type: string, format: uuid }
        startMs: { type: integer }
        speaker: { $ref: "#/components/schemas/Speaker" }
        quote: { type: string }
        contactName: { type: string }
        phoneE164: { type: string }
        callStartedAt: { type: string, format: date-time }

    CoachMessage:
      type: object
      required: [id, role, text, citations, suggestedQuestions, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/MessageRole" }
        text: { type: string }
        citations:
          type: array
          items: { $ref: "#/components/schemas/Citation" }
        suggestedQuestions:
          type: array
          items: { type: string }
        createdAt: { type: string, format: date-time }

    CoachThread:
      type: object
      required: [id, mode, title, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: "#/components/schemas/CoachMode" }
        callId: { type: string, format: uuid }
        title: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    CoachThreadPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/CoachThread" }
        nextCursor: { type: string }

    CoachConversation:
      type: object
      required: [thread, messages]
      properties:
        thread: { $ref: "#/components/schemas/CoachThread" }
        messages:
          type: array
          items: { $ref: "#/components/schemas/CoachMessage" }

    QuestionInput:
      type: object
      required: [id, text, mode, timeZone]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the app, so that a retry stores one question.
        text: { type: string, minLength: 1, maxLength: 1000 }
        mode:
          allOf:
            - $ref: "#/components/schemas/CoachMode"
          description: Used when the thread is new.
        callId:
          type: string
          format: uuid
          description: The call that a new thread is about.
        segmentStartMs:
          type: integer
          minimum: 0
          maximum: 7300000
          description: The segment that the question is about.
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: 'IANA name, for dates such as "last week".'

    RecentObjection:
      type: object
      required:
        - callId
        - callStartedAt
        - type
        - quote
        - suggestedResponse
        - startMs
      properties:
        callId: { type: string, format: uuid }
        callStartedAt: { type: string, format: date-time }
        contactName: { type: string }
        type: { $ref: "#/components/schemas/ObjectionType" }
        quote: { type: string }
        suggestedResponse: { type: string }
        startMs: { type: integer }

    RecentObjectionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/RecentObjection" }

    GradeInput:
      type: object
      required: [objectionType, objection, response]
      properties:
        objectionType: { $ref: "#/components/schemas/ObjectionType" }
        objection: { type: string, minLength: 1, maxLength: 2000 }
        response: { type: string, minLength: 1, maxLength: 1000 }
        contactId: { type: string, format: uuid }

    Grade:
      type: object
      required: [score, band, feedback, betterResponse]
      properties:
        score: { type: integer }
        band: { $ref: "#/components/schemas/Band" }
        feedback: { type: string }
        betterResponse: { type: string }

    TrendPoint:
      type: object
      description: A day without calls has no point.
      required: [date, value]
      properties:
        date: { type: string, format: date, x-go-type: string }
        value: { type: number, format: double }

    MetricTrend:
      type: object
      description: "`questionCount` and `interruptionCount` are per 10 minutes."
      required: [average, points]
      properties:
        average: { $ref: "#/components/schemas/Metric" }
        change:
          type: number
          format: double
          description: The difference from the previous period.
        points:
          type: array
          items: { $ref: "#/components/schemas/TrendPoint" }

    Trends:
      type: object
      required: [callCount, startDate, endDate, metrics]
      properties:
        callCount: { type: integer }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        metrics:
          type: array
          items: { $ref: "#/components/schemas/MetricTrend" }
        weakestMetric: { $ref: "#/components/schemas/MetricKey" }

    ObjectionCount:
      type: object
      required: [type, count]
      properties:
        type: { $ref: "#/components/schemas/ObjectionType" }
        count: { type: integer }

    Insights:
      type: object
      required: [trends, periodStart, totalCallCount, topObjections]
      properties:
        trends: { $ref: "#/components/schemas/Trends" }
        periodStart: { type: string, format: date-time }
        totalCallCount:
          type: integer
          description: Analysed calls in any period.
        topObjections:
          type: array
          items: { $ref: "#/components/schemas/ObjectionCount" }

    TeamInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 2, maxLength: 60 }

    TeamMember:
      type: object
      required: [userId, displayName, role, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        joinedAt: { type: string, format: date-time }

    Team:
      type: object
      required: [id, name, createdAt, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        members:
          type: array
          items: { $ref: "#/components/schemas/TeamMember" }

    MemberRoleInput:
      type: object
      required: [role]
      properties:
        role: { $ref: "#/components/schemas/Role" }

    InviteStatus:
      type: string
      enum: [pending, accepted, expired, revoked]

    Invite:
      type: object
      required: [id, email, status, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        status: { $ref: "#/components/schemas/InviteStatus" }
        expiresAt: { type: string, format: date-time }

    InviteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Invite" }

    InviteInput:
      type: object
      required: [emails]
      properties:
        emails:
          type: array
          items: { $ref: "#/components/schemas/Email" }
          minItems: 1
          maxItems: 200

    InviteSkipReason:
      type: string
      enum: [invalid_email, already_member, already_invited]

    SkippedInvite:
      type: object
      required: [email, reason]
      properties:
        email: { type: string }
        reason: { $ref: "#/components/schemas/InviteSkipReason" }

    InviteResult:
      type: object
      required: [invites, skipped]
      properties:
        invites:
          type: array
          items: { $ref: "#/components/schemas/Invite" }
        skipped:
          type: array
          items: { $ref: "#/components/schemas/SkippedInvite" }

    JoinInput:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 32 }

    Comparison:
      type: string
      description: Against the team median.
      enum: [better, similar, worse]

    BenchmarkValue:
      type: object
      required: [key, value]
      properties:
        key: { $ref: "#/components/schemas/MetricKey" }
        value: { type: number, format: double, nullable: true }
        comparison: { $ref: "#/components/schemas/Comparison" }

    MemberBenchmark:
      type: object
      required: [userId, displayName, role, callCount, hasEnoughCalls, values]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        callCount: { type: integer }
        hasEnoughCalls: { type: boolean }
        values:
          type: array
          items: { $ref: "#/components/schemas/BenchmarkValue" }
          description: Empty below three ready calls.

    TeamBenchmarks:
      type: object
      required: [median, qualifyingMemberCount, members]
      properties:
        median:
          type: array
          items: { $ref: "#/components/schemas/BenchmarkValue" }
          description: Empty when no median can be shown.
        qualifyingMemberCount: { type: integer }
        members:
          type: array
          items: { $ref: "#/components/schemas/MemberBenchmark" }
          description: Every member for a lead, and only the viewer for a rep.

    SharedInsight:
      type: object
      required: [id, authorId, authorName, note, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        note: { type: string }
        excerpt: { $ref: "#/components/schemas/InsightExcerpt" }
        createdAt: { type: string, format: date-time }

    InsightExcerpt:
      type: object
      required: [speaker, text]
      properties:
        speaker: { $ref: "#/components/schemas/Speaker" }
        text: { type: string }

    SharedInsightPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/SharedInsight" }
        nextCursor: { type: string }

    SharedInsightInput:
      type: object
      required: [callId, note]
      properties:
        callId: { type: string, format: uuid }
        segmentId:
          type: string
          format: uuid
          description: The transcript segment to show as the excerpt.
        note: { type: string, minLength: 1, maxLength: 500 }

    EventType:
      type: string
      enum:
        - connected
        - heartbeat
        - call_updated
        - call_ready
        - call_deleted
        - talk_time
        - contacts_updated
        - disc_updated
        - user_updated
        - team_updated

    TalkTime:
      type: object
      required: [repMs, contactMs, monologueMs, isLongMonologue]
      properties:
        repMs: { type: integer }
        contactMs: { type: integer }
        monologueMs:
          type: integer
          description: The length of the monologue in progress.
        isLongMonologue: { type: boolean }

    Event:
      type: object
      description: Says what changed. The app refetches it.
      required: [type]
      properties:
        type: { $ref: "#/components/schemas/EventType" }
        callId: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        talkTime: { $ref: "#/components/schemas/TalkTime" }
