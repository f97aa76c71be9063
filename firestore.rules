rules_version = '2';

// Only a document's owner writes it. Whatever has no single owner, or grants a role or a
// commercial right, is written by functions alone, which these rules do not apply to.
service cloud.firestore {
  match /databases/{database}/documents {
    function record(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function role() { return request.auth.token.get('role', null); }
    function hasStaffRole() { return role() in ['agent', 'admin']; }
    function accountId() { return request.auth.token.get('clientAccountId', null); }

    // A token outlives a lock-out by up to an hour, so its claims are checked against the records.
    function inGoodStanding(profile) {
      return profile.disabled == false
        && profile.get('lockedBy', null) == null
        && request.auth.token.auth_time >= profile.get('minAuthTime', 0)
        && profile.role == role()
        && (!('email' in request.auth.token)
          || request.auth.token.email.lower() == profile.email.lower())
        && profile.clientAccountId == accountId()
        && (hasStaffRole()
          || (role() == 'client' && record('clientAccounts', accountId()).active == true));
    }

    function signedIn() {
      return request.auth != null && inGoodStanding(record('users', request.auth.uid));
    }

    function isUser(id) { return signedIn() && request.auth.uid == id; }
    function isStaff() { return signedIn() && hasStaffRole(); }
    function isAdmin() { return signedIn() && role() == 'admin'; }
    function inAccount(id) { return signedIn() && role() == 'client' && accountId() == id; }
    function staffOrOwnAccount() { return isStaff() || inAccount(resource.data.clientAccountId); }

    // The same number as in lib/format.ts.
    function format() { return 3; }

    // The app, these rules and the stored data are of one format, and no restore is running. A stamp
    // that an earlier write left on the document has an earlier time, so it lets no other app's
    // update through.
    function inFormat() {
      let stored = record('format', 'stored');
      return request.resource.data.formatStamp == {'format': format(), 'at': request.time}
        && stored.format == format() && stored.migratingTo == null
        && stored.get('restoring', null) == null;
    }

    function writesAs(id) { return isUser(id) && inFormat(); }

    function holdsOnly(data, fields) { return data.keys().hasOnly(fields.concat(['formatStamp'])); }

    function changed() { return request.resource.data.diff(resource.data).affectedKeys(); }

    // Phones find changes by `updatedAt`, so a write may carry it, as the server's time alone.
    function changesOnly(fields) {
      return changed().hasOnly(fields.concat(['updatedAt', 'formatStamp']))
        && (!('updatedAt' in changed()) || request.resource.data.updatedAt == request.time);
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    function isId(value) { return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}'); }

    function isTextOrNull(value, longest) { return value == null || isText(value, longest); }

    // Each key is an index entry.
    function validKeys(keys) {
      return keys is list && keys.size() <= 10000 && keys.join('').size() <= 240000;
    }

    // Rules have no loops, so they go through a list of up to five entries, as lib/checked-lists.ts
    // knows. A longer one must be the very list that a function has passed for this user and record.
    // An entry's texts are checked by pattern, which uses less of a request's 1,000 expressions.
    function wasChecked(list, collection, id) {
      return list == record('checkedLists', collection + '.' + id + '.' + request.auth.uid).list;
    }

    // `stored` holds the format number. No document has a number for its id: being allowed to ask
    // for one tells an app or the migration which format these rules are for.
    match /format/{id} {
      allow get: if id in ['stored', string(format())];
    }

    match /clientAccounts/{id} {
      allow read: if isStaff() || inAccount(id);
    }

    match /users/{id} {
      function validPrefs(prefs) {
        return prefs.keys().hasOnly(['received', 'reportReady', 'rejected', 'onHold'])
          && prefs.received is bool && prefs.reportReady is bool
          && prefs.rejected is bool && prefs.onHold is bool;
      }

      // Always one's own: this is where a locked-out app learns why.
      allow get: if request.auth != null && request.auth.uid == id;
      allow read: if isStaff();
      // A new name goes through a function, which logs it.
      allow update: if writesAs(id)
        && changesOnly(['notifyPrefs', 'pushToken'])
        && isTextOrNull(request.resource.data.pushToken, 4096)
        && validPrefs(request.resource.data.notifyPrefs);
    }

    match /names/{id} {
      allow read: if isStaff() || (signedIn() && resource.data.team in ['staff', accountId()]);
    }

    match /samples/{id} {
      allow read: if staffOrOwnAccount();

      match /events/{eventId} {
        // A moved sample's events tell what its first account did.
        function alwaysOwn(sample) {
          return inAccount(sample.clientAccountId) && !sample.get('transferred', false);
        }

        allow read: if isStaff() || alwaysOwn(record('samples', id));
      }
    }

    match /movedSamples/{id} {
      allow read: if staffOrOwnAccount();
    }

    match /boxes/{id} {
      allow read: if staffOrOwnAccount();
    }

    match /reports/{id} {
      allow read: if staffOrOwnAccount();
    }

    match /letterheads/{id} {
      allow read: if isStaff();
    }

    match /feedSources/{id} {
      allow read: if isStaff();
    }

    match /feedMessages/{id} {
      allow read: if isStaff();
    }

    match /feedQuestions/{id} {
      allow read: if isStaff();
    }

    match /feedAnswers/{id} {
      allow read: if isStaff();
    }

    match /notifications/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if writesAs(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /tombstones/{id} {
      allow read: if inAccount(resource.data.clientAccountId);
    }

    match /tests/{id} {
      allow read: if signedIn();
    }

    match /settings/{id} {
      allow read: if signedIn();
    }

    match /menu/{id} {
      allow read: if signedIn();
    }

    match /quotes/{id} {
      function ownedBy(quote) {
        return inAccount(quote.clientAccountId) && request.auth.uid == quote.createdBy;
      }

      function validItem(item) {
        return item.size() == 3
          && item.testCode.matches('(?s).{1,60}') && item.name.matches('(?s).{1,300}')
          && item.mrp >= 0 && item.mrp <= 99999999.99;
      }

      function validItems(items) {
        let n = items.size();
        return n > 5 ? wasChecked(items, 'quotes', id) : items is list && validItem(items[0])
          && (n < 2 || validItem(items[1])) && (n < 3 || validItem(items[2]))
          && (n < 4 || validItem(items[3])) && (n < 5 || validItem(items[4]));
      }

      function validQuote(quote) {
        return quote.updatedAt == request.time && isTextOrNull(quote.recipientName, 120)
          && validItems(quote.items) && validKeys(quote.get('searchKeys', []))
          && quote.discountPct is number && quote.discountPct >= 0
          && quote.discountPct <= record('clientAccounts', accountId()).maxDiscountPct
          && quote.subtotal is number && quote.subtotal >= 0
          && quote.subtotal <= quote.items.size() * 100000000.0 && quote.total is number
          && math.abs(quote.total * 100.0 - quote.subtotal * (100.0 - quote.discountPct)) <= 1.0001;
      }

      allow read: if inAccount(resource.data.clientAccountId);
      allow create: if ownedBy(request.resource.data) && inFormat() && isId(id)
        && holdsOnly(request.resource.data, ['clientAccountId', 'createdBy', 'recipientName',
          'items', 'discountPct', 'subtotal', 'total', 'searchKeys', 'createdAt', 'revisedAt',
          'updatedAt'])
        && request.resource.data.get('revisedAt', null) in [null, request.time]
        && request.resource.data.createdAt == request.time
        && validQuote(request.resource.data);
      allow update: if ownedBy(resource.data) && inFormat()
        && changesOnly(['recipientName', 'items', 'discountPct', 'subtotal', 'total', 'searchKeys',
          'revisedAt'])
        && request.resource.data.revisedAt == request.time
        && validQuote(request.resource.data);
      // A delete carries no stamp, and means the same in every format.
      allow delete: if ownedBy(resource.data);
    }

    match /bookings/{id} {
      function bookedBy(booking) {
        return request.auth.uid == booking.createdBy && inAccount(booking.clientAccountId);
      }

      function ownersFields() {
        return ['code', 'patientName', 'patientAge', 'patientSex', 'patientMobile',
          'referringDoctor', 'hospitalNumber', 'ward', 'urgent', 'tests', 'note', 'collectedAt',
          'replacesId', 'revision', 'state', 'updatedAt'];
      }

      function validTest(test) {
        return test.size() == 4
          && test.code.matches('(?s).{1,60}') && test.name.matches('(?s).{1,300}')
          && test.sampleType.matches('(?s).{0,400}')
          && (test.tube == null || test.tube.matches('(?s).{1,120}'));
      }

      function validTests(tests) {
        let n = tests.size();
        return n > 5 ? wasChecked(tests, 'bookings', id) : tests is list && validTest(tests[0])
          && (n < 2 || validTest(tests[1])) && (n < 3 || validTest(tests[2]))
          && (n < 4 || validTest(tests[3])) && (n < 5 || validTest(tests[4]));
      }

      function validPatient(booking) {
        return isText(booking.patientName, 120) && isTextOrNull(booking.patientAge, 40)
          && booking.patientSex in [null, 'F', 'M', 'O']
          && (booking.patientMobile == null || booking.patientMobile.matches('[+][0-9]{6,17}'))
          && isTextOrNull(booking.referringDoctor, 120)
          && isTextOrNull(booking.hospitalNumber, 40) && isTextOrNull(booking.ward, 60);
      }

      function validBooking(booking) {
        return booking.updatedAt == request.time && booking.state in ['booked', 'withdrawn']
          && booking.code.matches('[A-Z0-9][A-Z0-9/._ -]{0,31}')
          && booking.urgent is bool && isTextOrNull(booking.note, 1000)
          && booking.collectedAt < request.time + duration.value(1, 'h')
          && (booking.replacesId == null || isId(booking.replacesId))
          && validPatient(booking);
      }

      // The server's fields start empty, so that its queries can ask for them.
      function isFirstVersion(booking) {
        return holdsOnly(booking, ownersFields().concat(['clientAccountId', 'createdBy',
            'createdAt', 'boxId', 'missing']))
          && booking.revision is int && booking.revision == 1 && booking.createdAt == request.time
          && booking.boxId == null && booking.missing == false;
      }

      allow read: if staffOrOwnAccount();
      // The id leaves room for the prefix that its sample's has.
      allow create: if bookedBy(request.resource.data) && inFormat() && isId(id) && id.size() <= 100
        && isFirstVersion(request.resource.data) && validBooking(request.resource.data)
        && validTests(request.resource.data.tests);
      allow update: if resource.data.state == 'booked' && changesOnly(ownersFields())
        && bookedBy(resource.data) && inFormat()
        && request.resource.data.revision == resource.data.revision + 1
        && validBooking(request.resource.data)
        && (request.resource.data.tests == resource.data.tests
          || validTests(request.resource.data.tests));
    }

    match /messages/{id} {
      function fileAt(path) { return record('media', path.split('/')[3]); }

      // A finished upload of the sender's own, made for this account's thread.
      function ownUpload(path, kind) {
        let file = fileAt(path);
        return file.path == path && file.state == 'ready' && file.purpose == 'chat'
          && file.uploaderId == request.auth.uid
          && file.clientAccountId == request.resource.data.clientAccountId
          && (file.expiresAt == null || file.expiresAt > request.time)
          && kind == (file.mime.matches('image/.*') ? 'image' : 'document');
      }

      function validThumbnail(thumbnail) {
        return thumbnail == null || (thumbnail.keys().hasOnly(['path', 'width', 'height'])
          && thumbnail.width is int && thumbnail.width > 0
          && thumbnail.height is int && thumbnail.height > 0
          && ownUpload(thumbnail.path, 'image'));
      }

      function describes(attachment, file) {
        return attachment.keys().hasOnly(['name', 'size', 'mime', 'thumbnail'])
          && isText(attachment.name, 255)
          && attachment.size == file.size && attachment.mime == file.mime
          && validThumbnail(attachment.thumbnail);
      }

      function validSeenUpTo(time) {
        return time == null
          || (time is number && time >= 0 && time <= request.time.toMillis() + 60000);
      }

      // Staff can read every thread, so a quote of another would show them the wrong client's words.
      function quotesOwnThread(message) {
        return message.replyToId == null || (isId(message.replyToId)
          && record('messages', message.replyToId).clientAccountId == message.clientAccountId);
      }

      function validMessage(message) {
        return holdsOnly(message, ['clientAccountId', 'senderId', 'body', 'attachmentPath',
            'attachmentKind', 'sampleId', 'sampleCode', 'sentAt', 'readAt',
            'side', 'attachment', 'removed', 'updatedAt',
            'replyToId', 'seenUpTo', 'writtenAt', 'searchKeys'])
          && message.writtenAt is timestamp
          && validSeenUpTo(message.seenUpTo)
          && quotesOwnThread(message)
          && validKeys(message.searchKeys)
          && message.sentAt == request.time
          && message.updatedAt == request.time
          && message.side == (hasStaffRole() ? 'support' : 'client')
          && message.readAt == null && message.removed == null
          && isTextOrNull(message.body, 4000)
          && isTextOrNull(message.sampleCode, 32)
          // The sample is not looked up: one that moves while its message waits must not stop it.
          && (message.sampleId == null
            || (message.sampleCode != null && isId(message.sampleId)))
          && (message.attachmentPath == null
            ? message.attachmentKind == null && message.attachment == null
              && (message.body != null || message.sampleCode != null)
            : ownUpload(message.attachmentPath, message.attachmentKind)
              && describes(message.attachment, fileAt(message.attachmentPath)));
      }

      function mayWriteTo(account) {
        return hasStaffRole()
          ? record('clientAccounts', account).active == true
          : account == accountId();
      }

      allow read: if staffOrOwnAccount();
      allow create: if writesAs(request.resource.data.senderId)
        && isId(id)
        && mayWriteTo(request.resource.data.clientAccountId)
        && validMessage(request.resource.data);
    }

    match /threads/{id} {
      allow read: if staffOrOwnAccount();
    }

    match /savedReplies/{id} {
      allow read: if isStaff();
    }

    match /labNotices/{id} {
      allow read: if signedIn();
    }

    match /calls/{id} {
      allow read: if staffOrOwnAccount();

      // These hold network addresses, so only the two people on the call see them.
      match /signals/{name} {
        // An answer has no author, and so no writer, until the server has given someone the call.
        function authors(call) { return {'offer': call.startedBy, 'answer': call.get('answeredBy', null)}; }

        function isOpen(call) {
          return call.state in ['connecting', 'ringing', 'active'] && call.expiresAt > request.time;
        }

        function validHandshake(handshake) {
          return holdsOnly(handshake, ['sdp', 'candidates'])
            && isText(handshake.sdp, 20000)
            && handshake.candidates is list && handshake.candidates.size() <= 100
            && handshake.candidates.join('').size() <= 100000;
        }

        allow get: if signedIn() && request.auth.uid in authors(record('calls', id)).values();
        allow create, update: if writesAs(authors(record('calls', id)).get(name, null))
          && isOpen(record('calls', id))
          && validHandshake(request.resource.data);
      }
    }

    match /deletionRequests/{id} {
      allow read: if isAdmin() || isUser(resource.data.userId);
    }

    // Empty documents. A phone that can no longer sign in asks here whether its user was deleted.
    match /formerUsers/{id} {
      allow get: if true;
    }

    match /auditLog/{id} {
      allow read: if isAdmin();
    }
  }
}
