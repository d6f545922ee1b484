rules_version = '2';

// The shapes checked here are those of src/data. Whatever has no match is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {

    function ownDocumentIn(collection) {
      return /databases/$(database)/documents/$(collection)/$(request.auth.uid);
    }

    // A deleted account's token stays valid for up to an hour. Its tombstone shuts it out.
    function isSignedIn() {
      return request.auth != null && !exists(ownDocumentIn('deletions'));
    }

    function isAccount(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    // A revoked claim lingers in the token as long, so the stored role can overrule it.
    function isEditor() {
      return isSignedIn()
        && request.auth.token.get('role', 'learner') == 'editor'
        && (!exists(ownDocumentIn('users'))
          || get(ownDocumentIn('users')).data.get('role', 'editor') == 'editor');
    }

    function isActive(entitlement) {
      return entitlement.status == 'active'
        && (entitlement.expires_at == null || entitlement.expires_at > request.time);
    }

    function isEntitled() {
      return exists(ownDocumentIn('entitlements'))
        && isActive(get(ownDocumentIn('entitlements')).data);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isList(value, longest) {
      return value is list && value.size() <= longest;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isScore(value) {
      return isCount(value) && value <= 100;
    }

    function isLevel(value) {
      return value in ['A1', 'A2', 'B1', 'B2'];
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isInstant(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:.]{8,18}Z');
    }

    function isCourseMediaOrNull(value) {
      return value == null || value.matches('course(/[A-Za-z0-9_-]+)+[.][a-z0-9]{2,4}');
    }

    // Other devices fetch what changed by `synced_at`, so it must be the server's time.
    function isSyncedRecord(data, fields) {
      return data.keys().hasOnly(fields.concat(['v', 'synced_at']))
        && data.v == 1
        && data.synced_at == request.time;
    }

    match /users/{uid} {
      function isUser(data) {
        return isSyncedRecord(data, ['id', 'email', 'role', 'level', 'created_at', 'streak_days',
            'last_active', 'active_days', 'placement', 'placed_at', 'opened_unit_ids',
            'introduced_unit_ids', 'completed_unit_ids'])
          && data.id == uid
          && isText(data.email, 320)
          && isLevel(data.level)
          && isInstant(data.created_at)
          && isCount(data.streak_days)
          && (data.last_active == null || isDay(data.last_active))
          && isList(data.active_days, 20000)
          && data.placement in [null, 'from_zero', 'knows_some']
          && (!('placed_at' in data) || isInstant(data.placed_at))
          && isList(data.opened_unit_ids, 2000)
          && isList(data.introduced_unit_ids, 2000)
          && isList(data.completed_unit_ids, 2000);
      }

      allow read: if isAccount(uid);
      allow create: if isAccount(uid) && isUser(request.resource.data)
        && !('role' in request.resource.data);
      allow update: if isAccount(uid) && isUser(request.resource.data)
        && !('role' in request.resource.data.diff(resource.data).affectedKeys());

      match /progress/{lineId} {
        function isProgress(data) {
          return isSyncedRecord(data, ['user_id', 'line_id', 'unit_id', 'pron_best',
              'passed_exercise_ids', 'exercises_passed', 'mastered', 'cards', 'updated_at'])
            && data.user_id == uid
            && data.line_id == lineId && isId(lineId)
            && isId(data.unit_id)
            && isScore(data.pron_best)
            && isList(data.passed_exercise_ids, 500)
            && isCount(data.exercises_passed)
            && data.mastered is bool
            && (data.cards == null || isLineCards(data.cards))
            && isInstant(data.updated_at);
        }

        function isLineCards(cards) {
          return cards.keys().hasOnly(['level', 'character_id', 'text_en', 'words'])
            && isLevel(cards.level)
            && isId(cards.character_id)
            && cards.text_en is string
            && cards.words is list;
        }

        allow read: if isAccount(uid);
        allow create, update: if isAccount(uid) && isProgress(request.resource.data);
      }

      match /cards/{id} {
        function isCard(data) {
          return isSyncedRecord(data, ['id', 'user_id', 'word_id', 'ease', 'interval_days', 'due',
              'reps', 'first_shown', 'reviewed_at'])
            && data.user_id == uid
            && data.id == id && isId(id)
            && isId(data.word_id)
            && data.ease is number && data.ease >= 1.3
            && data.interval_days is int && data.interval_days >= 1
            && isDay(data.due)
            && isCount(data.reps)
            && isDay(data.first_shown)
            && isInstant(data.reviewed_at);
        }

        allow read: if isAccount(uid);
        allow create, update: if isAccount(uid) && isCard(request.resource.data);
      }

      match /attempts/{id} {
        function isAttempt(data) {
          return isSyncedRecord(data, ['id', 'user_id', 'line_id', 'chunk_index', 'audio_path',
              'score', 'created_at'])
            && data.user_id == uid
            && data.id == id && isId(id)
            && isId(data.line_id)
            && isCount(data.chunk_index)
            && isText(data.audio_path, 1000)
            && isScore(data.score)
            && isInstant(data.created_at);
        }

        allow read: if isAccount(uid);
        allow create, update: if isAccount(uid) && isAttempt(request.resource.data);
      }

      // Never removed by a client: the record is how the server finds the audio to erase.
      match /performances/{id} {
        function isPerformance(data) {
          return isSyncedRecord(data, ['id', 'user_id', 'unit_id', 'character_id', 'audio_url',
              'duration_s', 'peaks', 'line_times', 'status', 'deleted', 'created_at'])
            && data.user_id == uid
            && data.id == id && isId(id)
            && isId(data.unit_id)
            && isId(data.character_id)
            && data.audio_url == 'users/' + uid + '/performances/' + id + '.wav'
            && isCount(data.duration_s)
            && isList(data.peaks, 1000)
            && isList(data.line_times, 1000)
            && data.status in ['recording', 'saved', 'uploading', 'uploaded', 'failed']
            && data.deleted is bool
            && isInstant(data.created_at);
        }

        allow read: if isAccount(uid);
        allow create, update: if isAccount(uid) && isPerformance(request.resource.data);
      }
    }

    match /entitlements/{uid} {
      allow read: if isAccount(uid);
    }

    match /catalog/{page} {
      allow read: if isSignedIn();
    }

    // A missing unit may be read, so that the app can tell a withdrawn one from a locked one.
    match /units/{id} {
      allow get: if isSignedIn() && (resource == null || resource.data.is_free || isEntitled());
    }

    // An editor writes only what is theirs before and after the write.
    function isOwnMaterial(id, fields) {
      let data = request.resource.data;
      return isEditor()
        && (resource == null || resource.data.owner_id == request.auth.uid)
        && data.owner_id == request.auth.uid
        && isSyncedRecord(data, fields.concat(['id', 'owner_id']))
        && data.keys().hasAll(fields)
        && data.id == id && isId(id);
    }

    // Deleting what is already gone succeeds, so that a lost reply can be retried.
    function mayDeleteMaterial() {
      return isEditor() && (resource == null || resource.data.owner_id == request.auth.uid);
    }

    match /stories/{id} {
      allow read: if isEditor();
      allow create, update: if isOwnMaterial(id, ['title', 'order'])
        && request.resource.data.title is string
        && request.resource.data.order is int;
      allow delete: if mayDeleteMaterial();
    }

    match /characters/{id} {
      function isCharacter(data) {
        return isOwnMaterial(id, ['story_id', 'name', 'role_es', 'photo_url', 'mood_photo_urls',
            'voice_label', 'voice_sample_url'])
          && isId(data.story_id)
          && data.name is string
          && data.role_es is string
          && isCourseMediaOrNull(data.photo_url)
          && data.mood_photo_urls is map
          && data.voice_label is string
          && isCourseMediaOrNull(data.voice_sample_url);
      }

      allow read: if isEditor();
      allow create, update: if isCharacter(request.resource.data);
      allow delete: if mayDeleteMaterial();
    }

    match /drafts/{id} {
      // Rules cannot walk a list. The publish function checks the lines.
      function isDraft(data) {
        return isOwnMaterial(id, ['story_id', 'level', 'order', 'title_en', 'title_es', 'setting',
            'scene', 'coach', 'is_free', 'premise_es', 'recap_es', 'teaser_es', 'can_do_es',
            'character_ids', 'facts', 'relations', 'revision', 'dialogue_audio_url',
            'dialogue_times', 'lines', 'media'])
          && isId(data.story_id)
          && isLevel(data.level)
          && data.order is int
          && data.title_en is string
          && data.title_es is string
          && data.is_free is bool
          && data.revision is int && data.revision >= 1
          && isCourseMediaOrNull(data.dialogue_audio_url)
          && data.lines is list
          && data.media is list;
      }

      allow read: if isEditor();
      allow create: if isDraft(request.resource.data);
      // A window that has not seen the latest save cannot overwrite it.
      allow update: if isDraft(request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1;
      // Without its draft, a published unit would have no owner to withdraw it.
      allow delete: if mayDeleteMaterial()
        && !exists(/databases/$(database)/documents/units/$(id));
    }
  }
}
